import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from 'app/theme/useTheme';

export function Separator({ inset = 0 }: { readonly inset?: number }): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={{ height: StyleSheet.hairlineWidth, marginLeft: inset, backgroundColor: palette.separator }}
    />
  );
}
