import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import type { IconName } from 'app/components/common/Icon';
import { ListRow } from 'app/components/common/ListRow';
import { Touchable } from 'app/components/common/Touchable';
import { usePalette } from 'app/theme/useTheme';

interface SwitchRowProps {
  readonly label: string;
  readonly description?: string;
  readonly icon?: IconName;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** The whole row is the control, because the platform's switch alone is under the minimum target size. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <View>
      <View aria-hidden>
        <ListRow
          {...rowProps}
          accessory={
            <Switch value={value} trackColor={{ false: palette.separator, true: palette.success }} />
          }
        />
      </View>
      <Touchable
        role="switch"
        label={rowProps.label}
        accessibilityHint={rowProps.description}
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
