import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle, type StyleProp, type ViewStyle } from 'react-native';
import { LabelPlate } from 'app/components/garden/scene/LabelPlate';
import { BirdImage } from 'app/components/species/BirdImage';
import { findIllustration } from 'app/components/species/findIllustration';
import type { Species } from 'app/domain/species';
import { useServices } from 'app/services';

interface FittedPlateProps {
  readonly species: Species;
  readonly style: StyleProp<ViewStyle>;
}

/** A species' large illustration, or its label, fitted into the area that `style` gives it. */
export function FittedPlate({ species, style }: FittedPlateProps): ReactElement {
  const illustration = findIllustration(useServices().assets, species);
  const [area, setArea] = useState<LayoutRectangle | null>(null);

  return (
    <View aria-hidden style={style} onLayout={(event) => setArea(event.nativeEvent.layout)}>
      {area !== null && area.height > 0 && (
        <View style={StyleSheet.absoluteFill}>
          {illustration ? (
            <BirdImage image={illustration.detail} width={area.width} height={area.height} />
          ) : (
            <LabelPlate species={species} width={area.width} height={area.height} />
          )}
        </View>
      )}
    </View>
  );
}
