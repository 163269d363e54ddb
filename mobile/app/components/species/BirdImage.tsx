import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BundledImage } from 'app/domain/illustration';

const SILHOUETTE_COLOR = '#b3a896';
const SEPIA_COLOR = '#c9bca6';

export type SpeciesVariant = 'normal' | 'silhouette' | 'restored';

interface BirdImageProps {
  readonly image: BundledImage;
  readonly width: number;
  readonly height: number;
  readonly variant?: SpeciesVariant;
}

export function BirdImage({ image, width, height, variant = 'normal' }: BirdImageProps): ReactElement {
  const imageProps = {
    source: image.source,
    // Without it, a recycled list row shows its previous bird until the new one is decoded.
    recyclingKey: String(image.source),
    contentFit: 'contain',
    alt: '',
  } as const;

  return (
    <View aria-hidden style={{ width, height }}>
      <Image
        {...imageProps}
        tintColor={variant === 'silhouette' ? SILHOUETTE_COLOR : null}
        style={StyleSheet.absoluteFill}
      />
      {variant === 'restored' && (
        <Image {...imageProps} tintColor={SEPIA_COLOR} style={[StyleSheet.absoluteFill, styles.sepia]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ sepia: { opacity: 0.5 } });
