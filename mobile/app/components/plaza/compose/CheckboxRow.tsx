import { Checkbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Touchable } from 'app/components/common/Touchable';
import { SPACING } from 'app/theme/metrics';
import { PALETTES } from 'app/theme/palette';

const BOX_SIZE = 22;

interface CheckboxRowProps {
  readonly label: string;
  readonly checked: boolean;
  readonly onChange: (checked: boolean) => void;
}

/** The whole row is the control and covers the box, which alone is under the minimum target size. */
export function CheckboxRow({ label, checked, onChange }: CheckboxRowProps): ReactElement {
  return (
    <View>
      <View aria-hidden style={styles.boxFrame}>
        {/* The library's check mark is white, which needs the darker blue in both themes. */}
        <Checkbox value={checked} color={checked ? PALETTES.light.accent : undefined} style={styles.box} />
      </View>
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <AppText size="subhead">{label}</AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  boxFrame: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center', pointerEvents: 'none' },
  box: { width: BOX_SIZE, height: BOX_SIZE },
  row: { justifyContent: 'center', paddingLeft: BOX_SIZE + SPACING.md },
});
