import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'app/components/common/Icon';
import { Touchable } from 'app/components/common/Touchable';
import { getFrameStyle } from 'app/components/drawing/frameStyle';
import { centerRect } from 'app/components/drawing/plane';
import { findLimbPoint } from 'app/components/garden/geometry/limb';
import type { Perch } from 'app/components/garden/geometry/skeleton';
import { createThemedStyles } from 'app/theme/useTheme';

const TARGET_SIZE = { width: 52, height: 52 };
const MARKER_SIZE = 32;

interface EmptySlotProps {
  readonly perch: Perch;
  readonly scale: number;
  readonly onPress: () => void;
}

/** A destination for the card that is being moved. */
export function EmptySlot({ perch, scale, onPress }: EmptySlotProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { x, y } = findLimbPoint(perch.bough, 'x', (perch.left + perch.right) / 2);

  return (
    <Touchable
      label={t('garden.move.emptySlot', { row: perch.rowIndex + 1, column: perch.columnIndex + 1 })}
      onPress={onPress}
      style={[getFrameStyle(centerRect(TARGET_SIZE, { x, y: y - 0.6 * MARKER_SIZE }), scale), styles.target]}
    >
      <View style={styles.marker}>
        <Icon name="plus" size={18} color="vermilion" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.vermilion,
    backgroundColor: palette.paper,
  },
}));
