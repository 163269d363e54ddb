import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberGate } from 'app/components/account/MemberGate';
import { IconButton } from 'app/components/common/IconButton';
import { Screen } from 'app/components/common/Screen';
import { Feed } from 'app/components/plaza/Feed';
import type { ScreenProps } from 'app/navigation/routes';

export function PlazaScreen({ navigation }: ScreenProps<'Plaza'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('plaza.title')}
      help={t('plaza.help')}
      headerRight={
        <IconButton
          icon="account-circle-outline"
          label={t('account.title')}
          onPress={() => navigation.navigate('Account')}
        />
      }
    >
      <MemberGate>
        <Feed />
      </MemberGate>
    </Screen>
  );
}
