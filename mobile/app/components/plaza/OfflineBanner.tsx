import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from 'app/community/CommunityProvider';
import { Banner } from 'app/components/common/Banner';

/** Renders nothing while online. */
export function OfflineBanner({
  hasCachedData = false,
}: {
  readonly hasCachedData?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="warning"
      icon="wifi-off"
      message={t(hasCachedData ? 'plaza.offlineWithCache' : 'plaza.offline')}
    />
  );
}
