import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { IconButton } from 'app/components/common/IconButton';
import type { PagePosition } from 'app/components/garden/scene/GardenPager';
import { BAR_MAX_FONT_SCALE, MIN_TARGET_SIZE } from 'app/theme/metrics';

/** The page number between two arrows, for an `ActionStrip`. */
export function PageArrows({ pageCount, pageIndex, onPageChange }: PagePosition): ReactElement {
  const { t } = useTranslation();
  const describePage = (index: number): string =>
    t('garden.pages.position', { page: index + 1, total: pageCount });

  function turnToPage(index: number): void {
    onPageChange(index);
    AccessibilityInfo.announceForAccessibility(describePage(index));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('garden.pages.previous')}
        disabled={pageIndex === 0}
        onPress={() => turnToPage(pageIndex - 1)}
      />
      <View accessible role="group" aria-label={describePage(pageIndex)} style={styles.position}>
        <AppText centered size="subhead" color="secondaryText" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {`${pageIndex + 1} / ${pageCount}`}
        </AppText>
      </View>
      <IconButton
        icon="chevron-right"
        label={t('garden.pages.next')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => turnToPage(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  position: { minWidth: MIN_TARGET_SIZE },
});
