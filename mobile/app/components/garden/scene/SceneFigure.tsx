import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'app/components/common/Icon';
import { Touchable } from 'app/components/common/Touchable';
import { getFrameStyle } from 'app/components/drawing/frameStyle';
import { centerRect, getBoundingRect, getCenter, type Rect } from 'app/components/drawing/plane';
import { getOccupiedRects, type Placement } from 'app/components/garden/geometry/placement';
import { Arrival } from 'app/components/garden/scene/Arrival';
import { Caption } from 'app/components/garden/scene/Caption';
import type { SceneBird } from 'app/components/garden/scene/sceneBird';
import { BirdImage } from 'app/components/species/BirdImage';
import { findIllustration } from 'app/components/species/findIllustration';
import { LabelSheet } from 'app/components/species/LabelSheet';
import { useServices } from 'app/services';
import { MIN_TARGET_SIZE, RADIUS } from 'app/theme/metrics';
import { createThemedStyles, usePalette } from 'app/theme/useTheme';

const MOVE_ACTION = 'move';

interface SceneFigureProps {
  readonly bird: SceneBird;
  readonly placement: Placement;
  readonly scale: number;
  readonly label: string;
  readonly isSelected: boolean;
  readonly isArriving: boolean;
  readonly onPress: () => void;
  readonly onStartMove?: () => void;
}

function getTargetRect(placement: Placement): Rect {
  const bounds = getBoundingRect(getOccupiedRects(placement));
  const size = {
    width: Math.max(bounds.width, MIN_TARGET_SIZE),
    height: Math.max(bounds.height, MIN_TARGET_SIZE),
  };
  return centerRect(size, getCenter(bounds));
}

/** A bird with its name, or a paper label, as one control. */
export function SceneFigure({
  bird,
  placement,
  scale,
  label,
  isSelected,
  isArriving,
  onPress,
  onStartMove,
}: SceneFigureProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { species, restored } = bird;
  const illustration = findIllustration(useServices().assets, species);
  const { frame } = placement;
  const target = getTargetRect(placement);
  const getLocalRect = <Shape extends Rect>(rect: Shape): Shape => ({
    ...rect,
    x: rect.x - target.x,
    y: rect.y - target.y,
  });

  const content = (
    <>
      <View style={getFrameStyle(getLocalRect(frame), scale)}>
        {placement.kind === 'label' && (
          <LabelSheet
            species={species}
            layout={placement.label}
            scale={scale}
            palette={palette}
            restored={restored}
          />
        )}
        {illustration && (
          <BirdImage
            image={illustration.thumbnail}
            width={frame.width * scale}
            height={frame.height * scale}
            variant={restored ? 'restored' : 'normal'}
          />
        )}
        {restored && (
          <View style={[styles.lock, placement.kind === 'label' ? styles.labelLock : styles.birdLock]}>
            <Icon name="lock" size={10} color="paper" />
          </View>
        )}
      </View>
      {placement.kind === 'bird' && (
        <Caption caption={getLocalRect(placement.caption)} scale={scale} color={palette.ink} />
      )}
    </>
  );

  return (
    <Touchable
      label={label}
      onPress={onPress}
      onLongPress={onStartMove}
      accessibilityActions={onStartMove && [{ name: MOVE_ACTION, label: t('garden.move.action') }]}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === MOVE_ACTION && onStartMove?.()}
      style={getFrameStyle(target, scale)}
    >
      {isSelected && <View style={styles.selection} />}
      {isArriving ? <Arrival>{content}</Arrival> : content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  selection: {
    position: 'absolute',
    inset: -3,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: palette.vermilion,
    backgroundColor: 'rgba(255, 255, 255, 0.6)',
  },
  lock: { position: 'absolute', padding: 3, borderRadius: 8, backgroundColor: palette.secondaryInk },
  birdLock: { right: 0, bottom: 0 },
  labelLock: { right: -7, top: -5 },
}));
