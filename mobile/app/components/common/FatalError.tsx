import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from 'app/components/common/EmptyState';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { usePalette } from 'app/theme/useTheme';

interface FatalErrorProps {
  readonly cause: 'databaseError' | 'unexpectedError';
  readonly onRetry: () => void;
}

/** Fills the window in place of the tabs. */
export function FatalError({ cause, onRetry }: FatalErrorProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: palette.background }}>
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          title={t(`common.${cause}.title`)}
          message={t(`common.${cause}.message`)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </ScrollContent>
    </SafeAreaView>
  );
}
