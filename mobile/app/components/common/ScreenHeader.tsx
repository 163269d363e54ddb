import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from 'app/components/common/AppText';
import { BackButton } from 'app/components/common/BackButton';
import { ContentColumn } from 'app/components/common/ContentColumn';
import { IconButton } from 'app/components/common/IconButton';
import { BAR_MAX_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

export interface ScreenHeaderProps {
  readonly title: string;
  /** Set when `title` contains text written by a user. */
  readonly hasUserTitle?: boolean;
  /** Short grey text after the title, such as a count. */
  readonly subtitle?: string;
  /** A few lines that the help toggle opens under the title. */
  readonly help?: string;
  readonly headerLeft?: ReactNode;
  readonly headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  hasUserTitle,
  subtitle,
  help,
  headerLeft,
  headerRight,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  return (
    <>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <View style={styles.side}>
          <BackButton />
          {headerLeft}
        </View>
        <View style={styles.titles}>
          <AppText
            role="heading"
            size="body"
            font={hasUserTitle ? 'system' : 'bold'}
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={[styles.title, hasUserTitle && styles.userTitle]}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText size="footnote" color="secondaryText" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={[styles.side, styles.rightSide]}>
          {help !== undefined && (
            <IconButton
              icon={isHelpOpen ? 'help-circle' : 'help-circle-outline'}
              label={t('common.help')}
              expanded={isHelpOpen}
              onPress={() => setIsHelpOpen(!isHelpOpen)}
            />
          )}
          {headerRight}
        </View>
      </View>
      {isHelpOpen && (
        <ScrollView style={styles.help}>
          <ContentColumn style={styles.helpContent}>
            <AppText size="footnote">{help}</AppText>
          </ContentColumn>
        </ScrollView>
      )}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    backgroundColor: palette.background,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.separator,
  },
  side: { flex: 1, minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, flexDirection: 'row' },
  rightSide: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  title: { flexShrink: 1 },
  userTitle: { fontWeight: '600' },
  help: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '35%',
    backgroundColor: palette.accentFill,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.separator,
  },
  helpContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
