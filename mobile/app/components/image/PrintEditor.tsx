import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { measureShareAnchor } from 'app/components/backup/measureShareAnchor';
import { ActionStrip, StripButton } from 'app/components/common/ActionStrip';
import { Banner } from 'app/components/common/Banner';
import { ContentColumn } from 'app/components/common/ContentColumn';
import { Screen } from 'app/components/common/Screen';
import { SegmentedControl } from 'app/components/common/SegmentedControl';
import { SwitchRow } from 'app/components/common/SwitchRow';
import { Print, type PrintTexts } from 'app/components/image/Print';
import {
  getPrintScale,
  PRINT_FORMATS,
  PRINT_SIZES,
  type PrintFormat,
} from 'app/components/image/printLayout';
import { PrintPreview } from 'app/components/image/PrintPreview';
import { useImageExport } from 'app/components/image/useImageExport';
import { type ImageListener, useImageLoading } from 'app/components/image/useImageLoading';
import { findIllustration } from 'app/components/species/findIllustration';
import { formatCredit } from 'app/components/species/formatCredit';
import type { Species } from 'app/domain/species';
import { useServices } from 'app/services';
import { useSettings } from 'app/storage/useSettings';
import { SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

export interface PictureProps {
  readonly format: PrintFormat;
  /** Points per print unit. */
  readonly scale: number;
  readonly imageListener: ImageListener;
}

interface PrintEditorProps extends PrintTexts {
  readonly picturedSpecies: readonly Species[];
  readonly fileName: string;
  readonly renderPicture: (props: PictureProps) => ReactElement;
}

/** The preview of a print with its options and export actions. Fonts are loaded before any screen mounts. */
export function PrintEditor({
  title,
  subtitle,
  picturedSpecies,
  fileName,
  renderPicture,
}: PrintEditorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { adapters, assets, config } = useServices();
  const [format, setFormat] = useState<PrintFormat>('portrait');
  const [hasQrCode, setHasQrCode] = useState(useSettings().qrDefault);
  const scale = getPrintScale(useWindowDimensions().scale);
  const printRef = useRef<View>(null);
  const shareButtonRef = useRef<View>(null);

  const illustrations = picturedSpecies.flatMap((species) => findIllustration(assets, species) ?? []);
  const loading = useImageLoading(
    picturedSpecies.filter((species) => species.illustrationAsset).map(({ id }) => id),
  );
  const { status, saveImage, shareImage } = useImageExport(printRef, fileName);
  const isExporting = status === 'saving' || status === 'sharing';
  const canExport = loading.status === 'ready' && !isExporting;

  function changeFormat(newFormat: PrintFormat): void {
    if (isExporting || newFormat === format) return;
    setFormat(newFormat);
    // Images are decoded at the size of their views, so a new layout decodes them again.
    loading.restartLoading();
  }

  return (
    <Screen
      title={t('image.title')}
      help={t('image.help')}
      footer={
        <ActionStrip>
          <StripButton
            icon="tray-arrow-down"
            label={t('image.save')}
            disabled={!canExport}
            busy={status === 'saving'}
            onPress={() => void saveImage()}
          />
          <StripButton
            ref={shareButtonRef}
            icon="export-variant"
            label={t('image.share')}
            disabled={!canExport}
            busy={status === 'sharing'}
            onPress={() => void shareImage(measureShareAnchor(shareButtonRef.current))}
          />
        </ActionStrip>
      }
    >
      {loading.status === 'failed' && (
        <Banner
          tone="danger"
          message={t('image.loadFailed')}
          action={{ label: t('common.retry'), onPress: loading.restartLoading }}
        />
      )}
      {status === 'failed' && <Banner tone="danger" message={t('image.exportFailed')} />}
      {status === 'denied' && (
        <Banner
          tone="danger"
          message={t('image.denied')}
          action={{
            label: t('common.openSettings'),
            onPress: () => void adapters.device.openSystemSettings(),
          }}
        />
      )}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <PrintPreview
          label={t('image.preview', { title })}
          isLoading={loading.status === 'loading'}
          printSize={{ width: PRINT_SIZES[format].width * scale, height: PRINT_SIZES[format].height * scale }}
        >
          <Print
            key={loading.attemptIndex}
            ref={printRef}
            format={format}
            scale={scale}
            title={title}
            subtitle={subtitle}
            credit={illustrations.length > 0 ? formatCredit(illustrations) : null}
            qrUrl={hasQrCode ? config.qrUrl : null}
          >
            {renderPicture({ format, scale, imageListener: loading.imageListener })}
          </Print>
        </PrintPreview>
        <View style={styles.options}>
          <ContentColumn>
            <View style={styles.formats}>
              <SegmentedControl
                label={t('image.format.label')}
                segments={PRINT_FORMATS.map((value) => ({ value, label: t(`image.format.${value}`) }))}
                value={format}
                onChange={changeFormat}
              />
            </View>
            <SwitchRow icon="qrcode" label={t('image.qrCode')} value={hasQrCode} onChange={setHasQrCode} />
          </ContentColumn>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((palette) => ({
  content: { flexGrow: 1 },
  options: { backgroundColor: palette.surface },
  formats: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
}));
