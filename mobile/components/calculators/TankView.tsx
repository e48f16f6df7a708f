import { INKS } from '@sugarhouse/client/calculators/inks';
import type { TankPicture } from '@sugarhouse/core/calculators/pictures';
import { useId, type ReactElement } from 'react';
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { Dimension, Drawing, Label, OUTLINE } from './drawing';

const BOX = { width: 180, height: 140, centerX: 110, top: 32 };
/** A very flat or very thin tank is drawn no smaller than this. */
const LEAST_SIDE = 36;

export function TankView(tank: TankPicture): ReactElement {
  const clipId = useId().replace(/\W/g, '');
  const scale = Math.min(BOX.width / tank.width, BOX.height / tank.height);
  const width = Math.max(tank.width * scale, LEAST_SIDE);
  const height = Math.max(tank.height * scale, LEAST_SIDE);
  const curve = Math.min(tank.curve / tank.height, 1) * height;
  const [left, right, bottom] = [BOX.centerX - width / 2, BOX.centerX + width / 2, BOX.top + height];
  const level = bottom - (tank.depth / tank.height) * height;

  const arcTo = (x: number): string => `A${width / 2} ${curve} 0 0 0 ${x} ${bottom - curve}`;
  const outline = tank.closed
    ? `M${left} ${bottom - curve}${arcTo(right)}${arcTo(left)}Z`
    : `M${left} ${BOX.top}V${bottom - curve}${curve > 0 ? arcTo(right) : `H${right}`}V${BOX.top}`;

  return (
    <>
      <Drawing height={bottom + 8} label={`A tank ${tank.widthText} across, filled to ${tank.depthText}`}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={outline} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Rect x={left} y={level} width={width} height={bottom - level} fill={INKS.sap} />
          <Path d={`M${left} ${level}H${right}`} stroke={INKS.sapEdge} strokeWidth={2} />
        </G>
        <Path d={outline} {...OUTLINE} />
        <Dimension from={[left, 22]} to={[right, 22]} />
        <Label x={BOX.centerX} y={14} anchor="middle">
          {tank.widthText}
        </Label>
        <Dimension from={[right + 12, level]} to={[right + 12, bottom]} />
        <Label x={right + 21} y={(level + bottom) / 2 + 4}>
          {tank.depthText}
        </Label>
      </Drawing>
      <Text variant="caption" center>
        {tank.caption}
      </Text>
    </>
  );
}
