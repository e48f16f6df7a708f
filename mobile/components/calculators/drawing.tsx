import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { colors, typeStyles } from '@/constants/theme';

const DRAWING_WIDTH = 280;
export const OUTLINE = {
  stroke: colors.primary,
  strokeWidth: 2.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  fill: 'none',
} as const;

export function Drawing({
  height,
  label,
  children,
}: {
  height: number;
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width="100%" height={height} viewBox={`0 0 ${DRAWING_WIDTH} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

interface LabelProps {
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  children: string;
}

export function Label({ x, y, anchor = 'start', children }: LabelProps): ReactElement {
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fontSize={13}
      fontFamily={typeStyles.label.fontFamily}
      fill={colors.ink}
    >
      {children}
    </SvgText>
  );
}

type Point = [x: number, y: number];

/** A measuring line with a bar across each end. */
export function Dimension({ from: [x1, y1], to: [x2, y2] }: { from: Point; to: Point }): ReactElement {
  const bar = x1 === x2 ? 'm-5 0h10' : 'm0 -5v10';
  return (
    <Path
      d={`M${x1} ${y1}L${x2} ${y2}${bar}M${x1} ${y1}${bar}`}
      stroke={colors.muted}
      strokeWidth={1.5}
      fill="none"
    />
  );
}
