import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from 'app/components/common/ListRow';
import { Separator } from 'app/components/common/Separator';
import type { CardSummary } from 'app/domain/card';
import { formatLocalDay } from 'app/domain/timestamp';
import { useLanguage } from 'app/locales/useLanguage';
import { SPACING } from 'app/theme/metrics';
import { usePalette } from 'app/theme/useTheme';

export function ConfirmationRecord({ card }: { readonly card: CardSummary }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();

  return (
    <View style={{ backgroundColor: palette.surface }}>
      <ListRow label={t('card.firstConfirmed')} value={formatLocalDay(card.firstConfirmedAt, language)} />
      <Separator inset={SPACING.lg} />
      <ListRow
        label={t('card.confirmations')}
        value={t('card.confirmationTotal', { total: card.confirmCount })}
      />
      <Separator inset={SPACING.lg} />
    </View>
  );
}
