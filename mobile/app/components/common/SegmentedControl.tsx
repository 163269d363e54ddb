import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Touchable } from 'app/components/common/Touchable';
import type { Language } from 'app/domain/language';
import { RADIUS, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

interface Segment<Value> {
  readonly value: Value;
  readonly label: string;
  readonly language?: Language;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  readonly label: string;
  readonly segments: readonly Segment<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                centered
                size="subhead"
                font={isSelected ? 'bold' : 'regular'}
                color={isSelected ? 'text' : 'secondaryText'}
                language={segment.language}
              >
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createThemedStyles((palette) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.md, backgroundColor: palette.fill },
  segment: { flex: 1, padding: TRACK_PADDING },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.md - TRACK_PADDING,
  },
  selectedThumb: {
    backgroundColor: palette.surface,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.separator,
  },
}));
