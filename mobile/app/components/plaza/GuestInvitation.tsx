import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from 'app/components/common/Button';
import { EmptyState } from 'app/components/common/EmptyState';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { useMeasuredSize } from 'app/components/drawing/useMeasuredSize';
import { GardenScene } from 'app/components/garden/scene/GardenScene';
import { OfflineBanner } from 'app/components/plaza/OfflineBanner';
import { useStackNavigation } from 'app/navigation/routes';
import { useServices } from 'app/services';
import { SPACING } from 'app/theme/metrics';
import { usePalette } from 'app/theme/useTheme';

const PICTURED_SPECIES_IDS = ['tarsiger-cyanurus', 'upupa-epops', 'alcedo-atthis'];

/** The scene may give each bird its own row, and scrolls when its rows have less height than this. */
const HEIGHT_PER_BIRD = 140;

function InvitationScene(): ReactElement {
  const navigation = useStackNavigation();
  const palette = usePalette();
  const { catalogue } = useServices();
  const [size, updateSize] = useMeasuredSize();
  const birdCount = Math.floor((size?.height ?? 0) / HEIGHT_PER_BIRD);
  const birds = useMemo(
    () =>
      PICTURED_SPECIES_IDS.slice(0, birdCount)
        .flatMap((speciesId) => catalogue.findSpecies(speciesId) ?? [])
        .map((species, slot) => ({ species, slot })),
    [birdCount, catalogue],
  );

  return (
    <View style={[styles.scene, { backgroundColor: palette.paper }]} onLayout={updateSize}>
      <View style={StyleSheet.absoluteFill}>
        {size && (
          <GardenScene
            birds={birds}
            pageIndex={1}
            size={size}
            onPressBird={(species) => navigation.navigate('CardDetail', { speciesId: species.id })}
          />
        )}
      </View>
    </View>
  );
}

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
        <InvitationScene />
        <View style={styles.invitation}>
          <EmptyState title={t('plaza.invitation.title')} message={t('plaza.invitation.message')}>
            <View style={styles.buttons}>
              <Button
                variant="secondary"
                label={t('account.signIn')}
                onPress={() => openAccount('signIn')}
                style={styles.button}
              />
              <Button
                label={t('account.signUp')}
                onPress={() => openAccount('signUp')}
                style={styles.button}
              />
            </View>
          </EmptyState>
        </View>
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, minHeight: 220 },
  invitation: { marginBottom: -SPACING.xl },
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
