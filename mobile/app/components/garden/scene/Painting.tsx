import { memo, type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { Canvas } from 'app/components/drawing/Canvas';
import type { Layer } from 'app/components/garden/painting/layer';

interface PaintingProps {
  readonly layers: readonly Layer[];
  /** In the layers' own units, of which each takes `scale` points. */
  readonly width: number;
  readonly height: number;
  readonly scale: number;
}

export const Painting = memo(function Painting({
  layers,
  width,
  height,
  scale,
}: PaintingProps): ReactElement {
  const id = useId();
  return (
    <Canvas width={width} height={height} scale={scale}>
      <Defs>
        {layers
          .filter((layer) => layer.fades)
          .map(({ name, fill, opacity }) => (
            <LinearGradient key={name} id={name + id} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={fill} stopOpacity={opacity} />
              <Stop offset={1} stopColor={fill} stopOpacity={0} />
            </LinearGradient>
          ))}
      </Defs>
      {layers
        .filter((layer) => layer.path !== '')
        .map(({ name, path, fill = 'none', stroke, strokeWidth, opacity, fades }) => (
          <Path
            key={name}
            testID={`layer-${name}`}
            d={path}
            fill={fades ? `url(#${name}${id})` : fill}
            fillOpacity={fades ? 1 : opacity}
            stroke={stroke}
            strokeOpacity={opacity}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
    </Canvas>
  );
});
