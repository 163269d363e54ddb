import type { ReactElement } from 'react';
import { PositionedText } from 'app/components/species/PositionedText';
import { layoutVerticalGlyphs } from 'app/components/species/verticalGlyphs';
import { useLanguage } from 'app/locales/useLanguage';

interface VerticalTextProps {
  readonly columns: readonly string[];
  readonly centerX: number;
  readonly top: number;
  readonly fontSize: number;
  readonly color: string;
}

/** Vertical writing, positioned within the parent. The parent must hide the glyphs from screen readers. */
export function VerticalText({ columns, centerX, top, fontSize, color }: VerticalTextProps): ReactElement {
  const language = useLanguage();
  return (
    <>
      {layoutVerticalGlyphs(columns).map((glyph, index) => (
        <PositionedText
          key={index}
          text={glyph.text}
          language={language}
          centerX={centerX + glyph.x * fontSize}
          centerY={top + glyph.y * fontSize}
          fontSize={fontSize}
          color={color}
          rotated={glyph.rotated}
        />
      ))}
    </>
  );
}
