import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageRequest } from 'app/adapters/imageExporter';
import type { ShareAnchor } from 'app/adapters/shareSheet';
import { useToast } from 'app/components/common/Toast';
import { useAction } from 'app/components/common/useAction';
import { useServices } from 'app/services';

type ExportStatus = 'idle' | 'saving' | 'sharing' | 'denied' | 'failed';

interface ImageExport {
  readonly status: ExportStatus;
  readonly saveImage: () => Promise<void>;
  readonly shareImage: (anchor?: ShareAnchor) => Promise<void>;
}

export function useImageExport(
  viewRef: RefObject<ImageRequest['view'] | null>,
  fileName: string,
): ImageExport {
  const { t } = useTranslation();
  const showToast = useToast();
  const { imageExporter } = useServices().adapters;
  const [status, setStatus] = useState<ExportStatus>('idle');
  const { error, runAction } = useAction();

  function runExport(
    pendingStatus: ExportStatus,
    exportImage: (request: ImageRequest) => Promise<ExportStatus>,
  ): Promise<void> {
    return runAction(async () => {
      if (!viewRef.current) return;
      setStatus(pendingStatus);
      setStatus(await exportImage({ view: viewRef.current, fileName }));
    });
  }

  return {
    status: error === null ? status : 'failed',
    saveImage: () =>
      runExport('saving', async (request) => {
        if ((await imageExporter.saveToPhotos(request)) === 'denied') return 'denied';
        showToast(t('image.saved'));
        return 'idle';
      }),
    shareImage: (anchor) =>
      runExport('sharing', async (request) => {
        await imageExporter.shareImage(request, anchor);
        return 'idle';
      }),
  };
}
