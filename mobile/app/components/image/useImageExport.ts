import { type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageRequest } from 'app/adapters/imageExporter';
import type { ShareAnchor } from 'app/adapters/shareSheet';
import { useToast } from 'app/components/common/Toast';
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
  // A second tap can arrive before the render that disables the buttons.
  const isExporting = useRef(false);

  async function runExport(
    pendingStatus: ExportStatus,
    exportImage: (request: ImageRequest) => Promise<ExportStatus>,
  ): Promise<void> {
    if (isExporting.current || !viewRef.current) return;
    isExporting.current = true;
    setStatus(pendingStatus);
    try {
      setStatus(await exportImage({ view: viewRef.current, fileName }));
    } catch {
      setStatus('failed');
    } finally {
      isExporting.current = false;
    }
  }

  return {
    status,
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
