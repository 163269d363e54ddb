import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Separator } from 'app/components/common/Separator';
import { SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

interface ListSectionProps {
  readonly title?: string;
  readonly footer?: string;
  readonly children: ReactNode;
}

/** One group of a grouped list, with a hairline between its rows. */
export function ListSection({ title, footer, children }: ListSectionProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" size="footnote" color="secondaryText" style={styles.caption}>
          {title}
        </AppText>
      )}
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator inset={SPACING.lg} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <AppText size="footnote" color="secondaryText" style={styles.caption}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  section: { marginTop: SPACING.xl, gap: 6 },
  caption: { paddingHorizontal: SPACING.lg },
  rows: {
    backgroundColor: palette.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.separator,
  },
}));
