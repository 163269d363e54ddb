import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Rect } from 'react-native-svg';
import { Canvas } from 'app/components/drawing/Canvas';
import { CHARACTER_PITCH_EM, LABEL_MARGIN_EM, type LabelLayout } from 'app/components/species/labelLayout';
import { createLabelOrnament } from 'app/components/species/labelOrnament';
import { measureLongestLine } from 'app/components/species/nameLines';
import { VerticalText } from 'app/components/species/VerticalText';
import type { Species } from 'app/domain/species';
import type { Palette } from 'app/theme/palette';

/** Vermilion, indigo, moss, ochre, plum and celadon. */
const DYE_COLORS = ['#b5482f', '#3f6488', '#6b8146', '#bf8a2c', '#8f5273', '#47857c'];
const RESTORED_DYE_COLOR = '#9a9184';
const SHEET_COLOR = '#fffaee';
const GOLD_COLOR = '#c9a24d';

interface LabelSheetProps {
  readonly species: Species;
  readonly layout: LabelLayout;
  /** Points per unit of `layout`. */
  readonly scale?: number;
  readonly palette: Palette;
  readonly restored?: boolean;
  /** Omits the hole and the border, for a sheet that fills a tile. */
  readonly isTile?: boolean;
}

/** A poem slip: a species' name on paper with cloud-dyed ends and flecks of gold. */
export const LabelSheet = memo(function LabelSheet({
  species,
  layout,
  scale = 1,
  palette,
  restored = false,
  isTile = false,
}: LabelSheetProps): ReactElement {
  const { width, height, fontSize, columns } = layout;
  const dyeColor = restored ? RESTORED_DYE_COLOR : DYE_COLORS[species.classIndex % DYE_COLORS.length];
  const textHeight = measureLongestLine(columns) * CHARACTER_PITCH_EM * fontSize;
  const textTop = (height - textHeight + (LABEL_MARGIN_EM.top - LABEL_MARGIN_EM.bottom) * fontSize) / 2;
  const ornament = createLabelOrnament(layout, species.classIndex);
  const borderWidth = Math.max(0.6, fontSize * 0.035);

  return (
    <View aria-hidden style={{ width: width * scale, height: height * scale }}>
      <Canvas width={width} height={height} scale={scale}>
        <Rect width={width} height={height} fill={palette.paper} />
        <Rect width={width} height={height} fill={SHEET_COLOR} fillOpacity={restored ? 0.2 : 0.8} />
        <Path d={ornament.washPath} fill={dyeColor} fillOpacity={0.2} />
        <Path d={ornament.bandPath} fill={dyeColor} fillOpacity={0.85} />
        {!restored && <Path d={ornament.fleckPath} fill={GOLD_COLOR} fillOpacity={0.55} />}
        {!isTile && <Circle cx={width / 2} cy={fontSize * 0.3} r={fontSize * 0.1} fill={SHEET_COLOR} />}
        {!isTile && (
          <Rect
            width={width}
            height={height}
            fill="none"
            stroke={restored ? palette.secondaryInk : palette.paperRule}
            strokeWidth={2 * borderWidth}
            strokeDasharray={restored ? [4 * borderWidth, 4 * borderWidth] : undefined}
          />
        )}
      </Canvas>
      <VerticalText
        columns={columns}
        centerX={(width * scale) / 2}
        top={textTop * scale}
        fontSize={fontSize * scale}
        color={restored ? palette.secondaryInk : palette.ink}
      />
    </View>
  );
});
