import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from 'app/community/CommunityProvider';
import type { ScreenQuery } from 'app/community/useScreenQuery';
import { useErrorMessage } from 'app/components/account/useErrorMessages';
import { Banner } from 'app/components/common/Banner';
import { EmptyState } from 'app/components/common/EmptyState';
import { LoadingState } from 'app/components/common/LoadingState';
import { ScrollContent } from 'app/components/common/ScrollContent';
import { OfflineBanner } from 'app/components/plaza/OfflineBanner';

interface QueryContentProps<Data> {
  readonly query: ScreenQuery<Data>;
  readonly loadingState?: ReactElement;
  readonly renderData: (data: Data) => ReactElement;
}

/** Renders the loading, offline and error states of `query`. Cached data stays visible under a banner. */
export function QueryContent<Data>({
  query,
  loadingState,
  renderData,
}: QueryContentProps<Data>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const errorMessage = useErrorMessage(isOnline ? query.error : null);
  const retryAction = { label: t('common.retry'), onPress: query.retry };

  if (query.data !== undefined) {
    return (
      <>
        <OfflineBanner hasCachedData />
        {errorMessage !== null && <Banner tone="danger" message={errorMessage} action={retryAction} />}
        {renderData(query.data)}
      </>
    );
  }
  if (!isOnline) {
    return (
      <>
        <OfflineBanner />
        <ScrollContent>
          <EmptyState
            icon="cloud-off-outline"
            title={t('plaza.offlineState.title')}
            message={t('plaza.offlineState.message')}
          />
        </ScrollContent>
      </>
    );
  }
  if (errorMessage !== null) {
    return (
      <ScrollContent>
        <EmptyState
          icon="cloud-alert-outline"
          title={t('plaza.loadFailed')}
          message={errorMessage}
          action={retryAction}
        />
      </ScrollContent>
    );
  }
  return loadingState ?? <LoadingState />;
}
