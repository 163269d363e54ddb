import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Button } from 'app/components/common/Button';
import { Touchable } from 'app/components/common/Touchable';
import type { CollectionFilter, CollectionOrder, Region } from 'app/domain/collection';
import type { Language } from 'app/domain/language';
import { useLanguage } from 'app/locales/useLanguage';
import { BAR_MAX_FONT_SCALE, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

const REGIONS_BY_LANGUAGE: Readonly<Record<Language, readonly Region[]>> = {
  zh: ['china', 'japan'],
  ja: ['japan', 'china'],
};

interface FilterChipProps {
  readonly label: string;
  readonly checked: boolean;
  readonly onPress: () => void;
}

function FilterChip({ label, checked, onPress }: FilterChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={checked}
      onPress={onPress}
      style={styles.chipTarget}
    >
      <View style={[styles.chip, checked && styles.checkedChip]}>
        <AppText
          size="footnote"
          color={checked ? 'onSolid' : 'text'}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface FilterBarProps {
  readonly filter: CollectionFilter;
  readonly onChangeFilter: (filter: CollectionFilter) => void;
  /** Null hides the order button. */
  readonly order: CollectionOrder | null;
  readonly onChangeOrder: (order: CollectionOrder) => void;
}

export function FilterBar({ filter, onChangeFilter, order, onChangeOrder }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();

  return (
    <View style={styles.bar}>
      <FilterChip
        label={t('collection.filter.collected')}
        checked={filter.collectedOnly}
        onPress={() => onChangeFilter({ ...filter, collectedOnly: !filter.collectedOnly })}
      />
      {REGIONS_BY_LANGUAGE[language].map((region) => (
        <FilterChip
          key={region}
          label={t(`collection.filter.${region}`)}
          checked={filter.region === region}
          onPress={() => onChangeFilter({ ...filter, region: filter.region === region ? null : region })}
        />
      ))}
      {order !== null && (
        <Button
          variant="plain"
          icon="swap-vertical"
          label={t(`collection.order.${order}`)}
          accessibleLabel={t(`collection.orderLabels.${order}`)}
          maxFontScale={BAR_MAX_FONT_SCALE}
          onPress={() => onChangeOrder(order === 'family' ? 'date' : 'family')}
          style={styles.orderButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
  },
  chipTarget: { justifyContent: 'center' },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: 999,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.separator,
    backgroundColor: palette.surface,
  },
  checkedChip: { borderColor: palette.accent, backgroundColor: palette.accent },
  orderButton: { marginLeft: 'auto', columnGap: 0, paddingHorizontal: SPACING.xs },
}));
