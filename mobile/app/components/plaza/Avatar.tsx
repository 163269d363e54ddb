import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { PALETTES } from 'app/theme/palette';

interface AvatarProps {
  readonly nickname: string;
  readonly size: number;
  readonly greyed?: boolean;
}

/** The first character of `nickname`, drawn as a name seal. It has the same colours in dark mode. */
export function Avatar({ nickname, size, greyed = false }: AvatarProps): ReactElement {
  const [initial = ''] = nickname.toUpperCase();
  const backgroundColor = PALETTES.light[greyed ? 'secondaryText' : 'vermilion'];
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, padding: size / 14, borderRadius: size / 6, backgroundColor }}
    >
      <View style={[styles.frame, { borderRadius: size / 9 }]}>
        <Text allowFontScaling={false} style={[styles.initial, { fontSize: size / 2 }]}>
          {initial}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: PALETTES.light.paperRule,
  },
  initial: { color: PALETTES.light.paper, fontWeight: '600', includeFontPadding: false },
});
