import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors, tones } from '@/constants/theme';

const CONTOURS = Array.from({ length: 11 }, (_, index) => {
  const y = 6 + index * 15 + 4 * Math.sin(index * 1.7);
  const brook = 158 + 9 * Math.sin(index * 0.8);
  return `M-10 ${y + 16}C40 ${y + 26} 90 ${y + 2} ${brook - 34} ${y + 6}S${brook - 8} ${y - 8} ${brook} ${y - 10}S${brook + 22} ${y + 8} 215 ${y + 10}S290 ${y + 2} 330 ${y + 20}`;
}).join('');

const TRUNK = 'M166 20C170 44 160 60 156 78S152 100 157 116';
const TIGHT_LINES =
  'M166 24Q206 26 250 14M165 48Q214 54 278 42M157 74Q210 82 266 72M154 98Q196 106 236 100M166 34Q126 34 88 22M155 87Q112 92 66 82';
const LINE_ENDS = [
  [250, 14],
  [278, 42],
  [266, 72],
  [236, 100],
  [88, 22],
  [66, 82],
];
const LEAKING_LINE = 'M161 61Q108 64 48 50';

/** A sketch of a tubed hillside with one line in trouble. It is drawn here so that the offer loads none of the sample. */
export function WoodsPicture(): ReactElement {
  return (
    <View aria-hidden style={{ height: 132, backgroundColor: colors.primaryDeep }}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 320 132"
        preserveAspectRatio="xMidYMid slice"
        fill="none"
        strokeLinecap="round"
      >
        <Path d={CONTOURS} stroke={colors.accent} strokeOpacity={0.18} />
        <Path d={TIGHT_LINES} stroke={colors.accent} strokeWidth={2.5} />
        <Path d={LEAKING_LINE} stroke={tones.warning.ground} strokeWidth={2.5} strokeDasharray="1 5.5" />
        <Path d={TRUNK} stroke={colors.onPrimary} strokeWidth={4} />
        {LINE_ENDS.map(([cx, cy]) => (
          <Circle
            key={cx}
            cx={cx}
            cy={cy}
            r={3.5}
            fill={colors.primaryDeep}
            stroke={colors.accent}
            strokeWidth={2}
          />
        ))}
        <Circle cx={48} cy={50} r={15} fill={tones.warning.ground} fillOpacity={0.16} />
        <Circle
          cx={48}
          cy={50}
          r={6}
          fill={tones.danger.text}
          stroke={tones.warning.ground}
          strokeWidth={2}
        />
        <Rect x={149} y={109} width={16} height={14} rx={4} fill={colors.onPrimary} />
      </Svg>
    </View>
  );
}
