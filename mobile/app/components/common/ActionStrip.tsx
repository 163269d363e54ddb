import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from 'app/components/common/Button';
import { ContentColumn } from 'app/components/common/ContentColumn';
import { BAR_MAX_FONT_SCALE, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

/** The grey strip above the tab bar that holds a screen's actions. */
export function ActionStrip({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <ContentColumn style={styles.row}>{children}</ContentColumn>
    </View>
  );
}

export function StripButton({ variant = 'plain', ...buttonProps }: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Button variant={variant} maxFontScale={BAR_MAX_FONT_SCALE} style={styles.button} {...buttonProps} />
  );
}

const useStyles = createThemedStyles((palette) => ({
  strip: {
    backgroundColor: palette.fill,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.separator,
  },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACING.xs,
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    columnGap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 0,
  },
}));
