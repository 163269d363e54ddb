import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { isLatinText, LATIN_FONT_SCALE, measureLine } from 'app/components/species/nameLines';
import type { Language } from 'app/domain/language';
import { getFontFamily } from 'app/theme/typography';

/** Above the natural line height of every bundled font, so that no platform clips or shifts the glyphs. */
const LINE_BOX_EM = 1.5;

interface PositionedTextProps {
  readonly text: string;
  readonly language: Language;
  readonly centerX: number;
  readonly centerY: number;
  readonly fontSize: number;
  readonly color: string;
  /** Rotates the text by 90° clockwise. */
  readonly rotated?: boolean;
}

/** One line of text at an exact position. It ignores the system font scale, which its caller applies. */
export function PositionedText({
  text,
  language,
  centerX,
  centerY,
  fontSize,
  color,
  rotated,
}: PositionedTextProps): ReactElement {
  const isLatin = isLatinText(text);
  const scaledFontSize = isLatin ? fontSize * LATIN_FONT_SCALE : fontSize;
  // Android rounds font sizes up to whole pixels, so the box is wider than the measured line.
  const width = (measureLine(text) * 1.1 + 0.3) * fontSize;
  const height = scaledFontSize * LINE_BOX_EM;

  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.text,
        rotated && styles.rotated,
        {
          left: centerX - width / 2,
          top: centerY - height / 2,
          width,
          lineHeight: height,
          fontSize: scaledFontSize,
          fontFamily: getFontFamily(isLatin ? 'scientific' : 'serif', language),
          color,
        },
      ]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute', textAlign: 'center', includeFontPadding: false },
  rotated: { transform: [{ rotate: '90deg' }] },
});
