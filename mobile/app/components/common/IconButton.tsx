import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from 'app/components/common/Icon';
import { Touchable } from 'app/components/common/Touchable';
import type { ColorName } from 'app/theme/palette';

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly color?: ColorName;
  readonly size?: number;
  readonly disabled?: boolean;
  readonly expanded?: boolean;
}

export function IconButton({
  icon,
  color = 'accent',
  size,
  expanded,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-expanded={expanded} style={styles.button} {...touchableProps}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
