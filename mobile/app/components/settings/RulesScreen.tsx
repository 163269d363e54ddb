import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from 'app/components/common/Screen';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { CommunityRules } from 'app/components/plaza/CommunityRules';

export function RulesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.community.rules')}>
      <ScrollContent padded tabIndex={0}>
        <CommunityRules />
      </ScrollContent>
    </Screen>
  );
}
