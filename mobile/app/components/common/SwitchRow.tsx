import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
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
    <Touchable role="switch" label={rowProps.label} aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        accessory={
          <View aria-hidden style={{ pointerEvents: 'none' }}>
            <Switch value={value} trackColor={{ true: palette.success }} />
          </View>
        }
      />
    </Touchable>
  );
}
