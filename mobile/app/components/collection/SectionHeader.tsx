import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeSection } from 'app/components/collection/describeSection';
import { AppText } from 'app/components/common/AppText';
import { ContentColumn } from 'app/components/common/ContentColumn';
import { Icon } from 'app/components/common/Icon';
import { Touchable } from 'app/components/common/Touchable';
import type { CollectionSection } from 'app/domain/collection';
import { useLanguage } from 'app/locales/useLanguage';
import { SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

interface SectionHeaderProps {
  readonly section: CollectionSection;
  /** Opens the index of sections. */
  readonly onPress: () => void;
}

export function SectionHeader({ section, onPress }: SectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, total, isComplete } = describeSection(section, useLanguage(), t);

  return (
    <View style={styles.header}>
      <ContentColumn>
        <Touchable
          label={`${title}, ${total}`}
          accessibilityHint={t('collection.openIndex')}
          onPress={onPress}
          style={styles.row}
        >
          <View style={styles.titles}>
            <AppText size="subhead" font="bold">
              {title}
            </AppText>
            {section.kind === 'family' && (
              <AppText size="subhead" font="scientific" color="secondaryText">
                {section.family.scientificName}
              </AppText>
            )}
          </View>
          {isComplete && <Icon name="check-decagram" size={18} color="success" />}
          <AppText size="footnote" color={isComplete ? 'success' : 'secondaryText'}>
            {total}
          </AppText>
          <Icon name="unfold-more-horizontal" size={18} />
        </Touchable>
      </ContentColumn>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { backgroundColor: palette.fill },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
}));
