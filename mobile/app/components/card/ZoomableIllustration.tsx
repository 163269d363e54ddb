import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IllustrationViewer } from 'app/components/card/IllustrationViewer';
import { Icon } from 'app/components/common/Icon';
import { Touchable } from 'app/components/common/Touchable';
import { BirdImage } from 'app/components/species/BirdImage';
import type { Illustration } from 'app/domain/illustration';
import { getCommonName, type Species } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import { SPACING } from 'app/theme/metrics';

interface ZoomableIllustrationProps {
  readonly species: Species;
  readonly illustration: Illustration;
  readonly width: number;
  readonly height: number;
  readonly restored: boolean;
}

/** An illustration that opens in a full-screen viewer. */
export function ZoomableIllustration({
  species,
  illustration,
  width,
  height,
  restored,
}: ZoomableIllustrationProps): ReactElement {
  const { t } = useTranslation();
  const name = getCommonName(species, useLanguage());
  const [isViewerVisible, setIsViewerVisible] = useState(false);

  return (
    <>
      <Touchable
        label={t('card.zoom.open', { name })}
        onPress={() => setIsViewerVisible(true)}
        style={styles.button}
      >
        <BirdImage
          image={illustration.detail}
          width={width - 2 * SPACING.md}
          height={height - 2 * SPACING.md}
          variant={restored ? 'restored' : 'normal'}
        />
        <View style={styles.icon}>
          <Icon name="magnify-plus-outline" size={20} color="secondaryInk" />
        </View>
      </Touchable>
      <IllustrationViewer
        visible={isViewerVisible}
        name={name}
        illustration={illustration}
        onClose={() => setIsViewerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', paddingVertical: SPACING.md },
  icon: { position: 'absolute', top: SPACING.md, left: SPACING.md },
});
