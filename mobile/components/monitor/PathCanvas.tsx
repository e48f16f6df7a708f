import { Canvas, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

interface PathLayer {
  /** SVG path data, which may be empty. */
  path: string;
  color: string;
  fillOpacity?: number;
  strokeWidth?: number;
}

export interface CanvasProps {
  width: number;
  height: number;
  /** Bottom first. */
  layers: readonly PathLayer[];
}

export function PathCanvas({ width, height, layers }: CanvasProps): ReactElement {
  return (
    <Canvas style={{ width, height }}>
      {layers.map(
        ({ path, color, fillOpacity, strokeWidth }, index) =>
          path !== '' && (
            <Group key={index} color={color}>
              {fillOpacity !== undefined && <Path path={path} opacity={fillOpacity} />}
              {strokeWidth !== undefined && (
                <Path
                  path={path}
                  style="stroke"
                  strokeWidth={strokeWidth}
                  strokeJoin="round"
                  strokeCap="round"
                />
              )}
            </Group>
          ),
      )}
    </Canvas>
  );
}
