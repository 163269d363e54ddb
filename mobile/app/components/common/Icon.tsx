import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import type { ColorName } from 'app/theme/palette';
import { usePalette } from 'app/theme/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 24, color = 'secondaryText' }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={palette[color]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
