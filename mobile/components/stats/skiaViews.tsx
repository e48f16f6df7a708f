import { Canvas, Circle, Group, Path, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { Plot } from '@/components/charts/DayChart';

const MAX_BAR_WIDTH = 28;

export interface BarsProps {
  plot: Plot;
  values: readonly number[];
  color: string;
  chosenColor: string;
}

export function DayBars({ plot, values, color, chosenColor }: BarsProps): ReactElement {
  const width = Math.min(MAX_BAR_WIDTH, Math.max(1, (plot.width / values.length) * 0.72));
  const floor = plot.y(0);
  return (
    <Canvas style={{ width: plot.width, height: plot.height }}>
      {values.map((value, index) => {
        // The smallest load still shows.
        const height = Math.max(2, floor - plot.y(value));
        const bar = {
          x: plot.x(index) - width / 2,
          y: floor - height,
          width,
          height,
          r: Math.min(3, width / 2),
        };
        return (
          value > 0 && (
            <RoundedRect key={index} {...bar} color={index === plot.chosen ? chosenColor : color} />
          )
        );
      })}
    </Canvas>
  );
}

export interface Curve {
  values: readonly number[];
  color: string;
  isMain: boolean;
}

export function DayCurves({ plot, curves }: { plot: Plot; curves: readonly Curve[] }): ReactElement {
  return (
    <Canvas style={{ width: plot.width, height: plot.height }}>
      {curves.map(({ values, color, isMain }, order) => {
        const line = `M${values.map((value, index) => `${plot.x(index)} ${plot.y(value)}`).join('L')}`;
        const area = `${line}V${plot.y(0)}H${plot.x(0)}Z`;
        const chosen = values[plot.chosen];
        return (
          <Group key={order} color={color}>
            {isMain && <Path path={area} opacity={0.08} />}
            <Path
              path={line}
              style="stroke"
              strokeWidth={isMain ? 3 : 2}
              strokeJoin="round"
              strokeCap="round"
            />
            {chosen !== undefined && (
              <Circle cx={plot.x(plot.chosen)} cy={plot.y(chosen)} r={isMain ? 5 : 4} />
            )}
          </Group>
        );
      })}
    </Canvas>
  );
}
