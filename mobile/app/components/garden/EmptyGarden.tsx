import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Button } from 'app/components/common/Button';
import type { Size } from 'app/components/drawing/plane';
import { getLowerEdge } from 'app/components/garden/geometry/limb';
import { layoutScene } from 'app/components/garden/geometry/sceneLayout';
import { paintScene } from 'app/components/garden/painting/paintScene';
import { getSceneScale } from 'app/components/garden/scene/composeScene';
import { Painting } from 'app/components/garden/scene/Painting';
import { useStackNavigation } from 'app/navigation/routes';
import { SPACING } from 'app/theme/metrics';

/** Above this scene scale, which a tablet has, the prompt uses a larger title. */
const LARGE_TITLE_SCALE = 1.3;

/** The bare tree of a garden without cards, with the invitation to listen under its one bough. */
export function EmptyGarden({ size }: { readonly size: Size }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { width, height } = size;
  const scale = getSceneScale(size, 1);

  const { layout, layers, promptRect } = useMemo(() => {
    const bareLayout = layoutScene({ seed: 0, width: width / scale, height: height / scale, figures: [] });
    const [perch] = bareLayout.perches;
    const y = getLowerEdge(perch.bough, perch) + SPACING.sm;
    const rect = { x: perch.left + SPACING.lg, y, width: perch.right - perch.left - 2 * SPACING.lg, height };
    return { layout: bareLayout, layers: paintScene(bareLayout, [rect]), promptRect: rect };
  }, [height, scale, width]);

  return (
    <ScrollView bounces={false} overScrollMode="never" contentContainerStyle={{ minHeight: height }}>
      <Painting layers={layers} width={layout.width} height={layout.height} scale={scale} />
      <View
        style={[
          styles.prompt,
          {
            marginLeft: promptRect.x * scale,
            marginTop: promptRect.y * scale,
            width: promptRect.width * scale,
          },
        ]}
      >
        <AppText
          centered
          role="heading"
          font="serif"
          size={scale > LARGE_TITLE_SCALE ? 'title1' : 'title2'}
          color="ink"
        >
          {t('garden.empty.title')}
        </AppText>
        <Button
          icon="microphone-outline"
          label={t('garden.empty.action')}
          onPress={() => navigation.navigate('ListenTab', { screen: 'Listen', pop: true })}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: SPACING.lg, paddingBottom: SPACING.lg },
});
