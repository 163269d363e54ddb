import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { getFrameStyle } from 'app/components/drawing/frameStyle';
import { centerRect, getCenter } from 'app/components/drawing/plane';
import { Seal } from 'app/components/garden/scene/Seal';
import {
  getPictureRect,
  PRINT_MARGIN,
  PRINT_PALETTE,
  PRINT_SIZES,
  type PrintFormat,
} from 'app/components/image/printLayout';
import { measureLine } from 'app/components/species/nameLines';
import { PositionedText } from 'app/components/species/PositionedText';
import { useLanguage } from 'app/locales/useLanguage';
import { getFontFamily } from 'app/theme/typography';

const MAT_COLOR = '#fcf9f1';

/** Lengths in print units. */
const RULE_GAP = 4;
const RULE_WIDTH = 0.67;
const LEGEND_HEIGHT = 88;
const QR_SIZE = 54;
const SEAL_SIZE = 26;
const MAX_TITLE_WIDTH = 296;
const CREDIT_FONT_SIZE = 7;

const CREDIT_LINE_HEIGHT_EM = 1.31;

/** The longest credit that two lines hold at `CREDIT_FONT_SIZE`. A longer one is set smaller. */
const MAX_CREDIT_LENGTH = 250;

export interface PrintTexts {
  readonly title: string;
  readonly subtitle: string;
}

interface LineStyle {
  readonly centerX: number;
  /** Distance below the centre of the legend. */
  readonly offsetY: number;
  readonly maxFontSize: number;
  readonly color?: string;
}

interface PrintProps extends PrintTexts {
  readonly ref: Ref<View>;
  readonly format: PrintFormat;
  /** Points per print unit. */
  readonly scale: number;
  readonly credit: string | null;
  readonly qrUrl: string | null;
  /** The picture. */
  readonly children: ReactNode;
}

/** The exported view, set like a natural-history plate: a ruled picture, its credit, and a centred legend. */
export function Print({
  ref,
  format,
  scale,
  title,
  subtitle,
  credit,
  qrUrl,
  children,
}: PrintProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { width, height } = PRINT_SIZES[format];
  const picture = getPictureRect(format);
  const rule = centerRect(
    { width: picture.width + 2 * RULE_GAP, height: picture.height + 2 * RULE_GAP },
    getCenter(picture),
  );
  const creditRect = { ...rule, y: rule.y + rule.height + 2, height: 3 * CREDIT_FONT_SIZE };
  const creditFontSize = CREDIT_FONT_SIZE * Math.min(1, MAX_CREDIT_LENGTH / (credit?.length ?? 1));
  const legendY = height - LEGEND_HEIGHT / 2;
  const cornerX = PRINT_MARGIN - RULE_GAP + QR_SIZE / 2;

  function renderLine(
    text: string,
    { centerX, offsetY, maxFontSize, color = PRINT_PALETTE.secondaryInk }: LineStyle,
  ): ReactElement {
    const fontSize = Math.min(maxFontSize, MAX_TITLE_WIDTH / measureLine(text));
    return (
      <PositionedText
        text={text}
        language={language}
        centerX={centerX * scale}
        centerY={(legendY + offsetY) * scale}
        fontSize={fontSize * scale}
        color={color}
      />
    );
  }

  return (
    <View
      ref={ref}
      testID="print"
      collapsable={false}
      style={{ width: width * scale, height: height * scale, backgroundColor: MAT_COLOR }}
    >
      <View style={[getFrameStyle(rule, scale), styles.rule, { borderWidth: RULE_WIDTH * scale }]} />
      <View style={[getFrameStyle(picture, scale), styles.picture]}>{children}</View>
      {credit !== null && (
        <Text
          allowFontScaling={false}
          style={[
            getFrameStyle(creditRect, scale),
            styles.credit,
            {
              fontFamily: getFontFamily('scientific', language),
              fontSize: creditFontSize * scale,
              lineHeight: CREDIT_LINE_HEIGHT_EM * creditFontSize * scale,
            },
          ]}
        >
          {credit}
        </Text>
      )}

      <View
        style={getFrameStyle(
          centerRect({ width: SEAL_SIZE, height: SEAL_SIZE }, { x: cornerX, y: legendY - 7 }),
          scale,
        )}
      >
        <Seal size={SEAL_SIZE * scale} palette={PRINT_PALETTE} />
      </View>
      {renderLine(t('common.appName'), { centerX: cornerX, offsetY: 16, maxFontSize: 8.5 })}
      {renderLine(title, {
        centerX: width / 2,
        offsetY: subtitle === '' ? 0 : -12,
        maxFontSize: 25,
        color: PRINT_PALETTE.ink,
      })}
      {renderLine(subtitle, { centerX: width / 2, offsetY: 16, maxFontSize: 12 })}
      {qrUrl !== null && (
        <View
          style={getFrameStyle(
            centerRect({ width: QR_SIZE, height: QR_SIZE }, { x: width - cornerX, y: legendY }),
            scale,
          )}
        >
          <QRCode
            value={qrUrl}
            size={Math.floor(QR_SIZE * scale)}
            color={PRINT_PALETTE.ink}
            backgroundColor={MAT_COLOR}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { borderColor: PRINT_PALETTE.secondaryInk },
  picture: { overflow: 'hidden', backgroundColor: PRINT_PALETTE.paper },
  credit: { color: PRINT_PALETTE.secondaryInk, includeFontPadding: false },
});
