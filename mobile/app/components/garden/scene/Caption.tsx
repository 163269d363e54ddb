import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getFrameStyle } from 'app/components/drawing/frameStyle';
import { CAPTION_LINE_HEIGHT_EM, type CaptionLayout } from 'app/components/garden/geometry/placement';
import { PositionedText } from 'app/components/species/PositionedText';
import { useLanguage } from 'app/locales/useLanguage';

interface CaptionProps {
  readonly caption: CaptionLayout;
  readonly scale: number;
  readonly color: string;
}

export function Caption({ caption, scale, color }: CaptionProps): ReactElement {
  const language = useLanguage();
  const fontSize = caption.fontSize * scale;
  return (
    <View style={getFrameStyle(caption, scale)}>
      {caption.lines.map((line, index) => (
        <PositionedText
          key={index}
          text={line}
          language={language}
          centerX={(caption.width * scale) / 2}
          centerY={(index + 0.5) * CAPTION_LINE_HEIGHT_EM * fontSize}
          fontSize={fontSize}
          color={color}
        />
      ))}
    </View>
  );
}
