import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Touchable } from 'app/components/common/Touchable';
import { BirdImage } from 'app/components/species/BirdImage';
import { findIllustration } from 'app/components/species/findIllustration';
import { breakName } from 'app/components/species/nameLines';
import { PaperLabel } from 'app/components/species/PaperLabel';
import { getCommonName, type Species } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import { useStackNavigation } from 'app/navigation/routes';
import { useServices } from 'app/services';
import { SPACING } from 'app/theme/metrics';
import { TEXT_SIZES } from 'app/theme/typography';

const MAX_TILE_PICTURE_SIZE = 132;
const MAX_SOLO_PICTURE_SIZE = 200;
const SOLO_PICTURE_WIDTH_FRACTION = 0.46;

interface GalleryBirdProps {
  readonly species: Species;
  readonly width: number;
  /** The only bird of its share is larger, with both names beside it. */
  readonly isSolo: boolean;
  readonly greyed: boolean;
}

export function GalleryBird({ species, width, isSolo, greyed }: GalleryBirdProps): ReactElement {
  const navigation = useStackNavigation();
  const { fontScale } = useWindowDimensions();
  const illustration = findIllustration(useServices().assets, species);
  const name = getCommonName(species, useLanguage());

  const pictureSize = isSolo
    ? Math.min(width * SOLO_PICTURE_WIDTH_FRACTION, MAX_SOLO_PICTURE_SIZE)
    : Math.min(width - SPACING.md, MAX_TILE_PICTURE_SIZE);
  const nameSize = isSolo ? 'title3' : 'footnote';
  const nameWidth = isSolo ? width - pictureSize - SPACING.lg : width - SPACING.xs;
  const nameLines = breakName(name, nameWidth / (TEXT_SIZES[nameSize].fontSize * fontScale));

  return (
    <Touchable
      label={name}
      onPress={() => navigation.navigate('CardDetail', { speciesId: species.id })}
      style={[isSolo ? styles.solo : styles.tile, { width }]}
    >
      <View aria-hidden style={[styles.picture, { height: pictureSize }]}>
        {illustration ? (
          <BirdImage
            image={illustration.thumbnail}
            width={pictureSize}
            height={pictureSize}
            variant={greyed ? 'restored' : 'normal'}
          />
        ) : (
          <PaperLabel species={species} maxWidth={pictureSize} maxHeight={pictureSize} restored={greyed} />
        )}
      </View>
      <View style={styles.names}>
        <AppText centered={!isSolo} size={nameSize} font="serif" color={greyed ? 'secondaryInk' : 'ink'}>
          {nameLines.join('\n')}
        </AppText>
        {isSolo && name !== species.scientificName && (
          <AppText size="subhead" font="scientific" color="secondaryInk">
            {species.scientificName}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  solo: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  tile: { alignItems: 'center', gap: SPACING.xs },
  picture: { justifyContent: 'center' },
  names: { flexShrink: 1 },
});
