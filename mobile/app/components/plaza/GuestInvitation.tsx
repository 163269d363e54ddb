import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from 'app/components/common/Button';
import { EmptyState } from 'app/components/common/EmptyState';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { BirdGallery } from 'app/components/plaza/BirdGallery';
import { OfflineBanner } from 'app/components/plaza/OfflineBanner';
import { useStackNavigation } from 'app/navigation/routes';
import { SPACING } from 'app/theme/metrics';

const BIRDS = ['Tarsiger cyanurus', 'Upupa epops', 'Alcedo atthis'].map((name) => ({
  commonName: name,
  scientificName: name,
}));

export function GuestInvitation(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  function openAccount(mode: 'signIn' | 'signUp'): void {
    navigation.navigate('Account', { mode, returnAfterSignIn: true }, { pop: true });
  }

  return (
    <>
      <OfflineBanner />
      <ScrollContent>
        <BirdGallery birds={BIRDS} />
        <EmptyState title={t('plaza.invitation.title')} message={t('plaza.invitation.message')}>
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={t('account.signIn')}
              onPress={() => openAccount('signIn')}
              style={styles.button}
            />
            <Button label={t('account.signUp')} onPress={() => openAccount('signUp')} style={styles.button} />
          </View>
        </EmptyState>
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    width: '100%',
    maxWidth: 360,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    marginTop: SPACING.md,
  },
  button: { flexGrow: 1, minWidth: 120 },
});
