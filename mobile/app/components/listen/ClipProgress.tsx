import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from 'app/components/common/AppText';
import { EmptyState } from 'app/components/common/EmptyState';

/** Names the file under analysis. The ring around the record button shows how far the analysis is. */
export function ClipProgress({ clipName }: { readonly clipName: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="file-music-outline" title={t('listen.clip.title')}>
      <AppText size="subhead" font="system" color="secondaryText" centered numberOfLines={2}>
        {clipName}
      </AppText>
    </EmptyState>
  );
}
