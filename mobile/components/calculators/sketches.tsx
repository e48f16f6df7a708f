import { INKS } from '@sugarhouse/client/calculators/inks';
import type { Sketch } from '@sugarhouse/core/calculators/pictures';
import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '@/constants/theme';
import { Dimension, Drawing, Label, OUTLINE } from './drawing';

const HEIGHT = 120;
const SIGHT_LINE = { stroke: colors.muted, strokeWidth: 1.5, strokeDasharray: '4 4', fill: 'none' } as const;
const TUBING = { ...OUTLINE, stroke: INKS.sapEdge, strokeWidth: 3 } as const;

function Maple({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <>
      <Rect x={x - 4} y={y - 34} width={8} height={36} fill={INKS.bark} />
      <Path
        d={`M${x} ${y - 30}v-20m0 16l-12-13m12 9l11-12`}
        {...OUTLINE}
        stroke={INKS.bark}
        strokeWidth={3.5}
      />
    </>
  );
}

/** How to take each measurement that is easy to take wrongly. */
export const SKETCHES: Record<Sketch, ReactElement> = {
  hydrometer: (
    <Drawing
      height={HEIGHT}
      label="A hydrometer floating in its cup, read at the flat surface and not where the liquid climbs the stem"
    >
      <Path d="M40 48h19q7 0 7-10h8q0 10 7 10h19v66H40z" fill={INKS.syrup} />
      <Path
        d="M66 6h8v62q6 4 6 12v16a10 10 0 0 1-20 0V80q0-8 6-12z"
        {...OUTLINE}
        strokeWidth={2}
        fill={colors.card}
      />
      <Path d="M66 16h4m-4 8h4m-4 8h4m-4 8h4m-4 8h8m-8 8h4" stroke={colors.muted} strokeWidth={1.2} />
      <Path d="M40 30v84h60V30" {...OUTLINE} />
      <Path d="M76 48h62" {...SIGHT_LINE} />
      <Path d="M142 48q12-13 26 0q-14 13-26 0z" {...OUTLINE} strokeWidth={2} />
      <Circle cx={155} cy={48} r={3.5} fill={colors.primary} />
      <Label x={142} y={78}>
        Read at the flat,
      </Label>
      <Label x={142} y={95}>
        below the climb
      </Label>
    </Drawing>
  ),
  tank: (
    <Drawing
      height={HEIGHT}
      label="Width is across the tank, length is along it, and depth is from the bottom up to the liquid"
    >
      <Path d="M70 62h80l70-24v4q0 30-26 42l-66 27q-58 12-58-45z" fill={INKS.sap} />
      <Path d="M70 62h80l70-24" stroke={INKS.sapEdge} strokeWidth={2} fill="none" />
      <Path d="M70 44v28a40 40 0 0 0 80 0V44zl70-24h80l-70 24m70-24v28q0 30-28 38l-68 24" {...OUTLINE} />
      <Dimension from={[56, 62]} to={[56, 112]} />
      <Label x={47} y={91} anchor="end">
        Depth
      </Label>
      <Label x={180} y={13} anchor="middle">
        Width
      </Label>
      <Label x={94} y={25} anchor="end">
        Length
      </Label>
    </Drawing>
  ),
  tree: (
    <Drawing height={HEIGHT} label="A tape around the trunk at chest height">
      <Path d="M92 0q4 70-2 100q-4 10-14 12h76q-10-2-14-12q-6-30-2-100z" fill={INKS.bark} />
      <Path d="M92 38q21 9 43 0" {...OUTLINE} stroke={INKS.syrup} strokeWidth={6} strokeLinecap="butt" />
      <Path d="M40 112h200" {...OUTLINE} />
      <Dimension from={[164, 40]} to={[164, 108]} />
      <Label x={175} y={70}>
        4.5 ft
      </Label>
      <Label x={175} y={87}>
        1.4 m
      </Label>
    </Drawing>
  ),
  drop: (
    <Drawing height={HEIGHT} label="Drop is the vertical height from the tap down to the outlet">
      <Path d="M4 54q60 0 110 26t110 36H4z" fill={INKS.ground} />
      <Maple x={30} y={54} />
      <Path d="M34 34l160 64" {...TUBING} />
      <Rect x={186} y={100} width={26} height={15} rx={3} {...OUTLINE} fill={INKS.sap} />
      <Path d="M44 34h182" {...SIGHT_LINE} />
      <Dimension from={[228, 34]} to={[228, 98]} />
      <Label x={237} y={70}>
        Drop
      </Label>
    </Drawing>
  ),
  lift: (
    <Drawing
      height={HEIGHT}
      label="The lift is the vertical rise from the low line to the high line that leads to the pump"
    >
      <Path d="M4 100q90 2 130 10t142-10v16H4z" fill={INKS.ground} />
      <Maple x={24} y={100} />
      <Path d="M28 80l112 14V26l120 12m-10-8l10 8l-11 6" {...TUBING} />
      <Dimension from={[122, 26]} to={[122, 86]} />
      <Label x={113} y={58} anchor="end">
        Lift
      </Label>
      <Label x={260} y={64} anchor="end">
        To the pump
      </Label>
    </Drawing>
  ),
  pressure: (
    <Drawing
      height={HEIGHT}
      label="Local pressure is at your sugarhouse; a weather report gives the higher pressure at sea level"
    >
      <Path d="M4 44h76q40 2 64 34t46 28v10H4z" fill={INKS.ground} />
      <Rect x={170} y={104} width={106} height={12} fill={INKS.sap} />
      <Path d="M24 44V26l18-11l18 11v18zm12-25V8h12v11" {...OUTLINE} fill={colors.card} />
      <Path d="M4 104h272" {...SIGHT_LINE} />
      <Dimension from={[42, 52]} to={[42, 100]} />
      <Label x={51} y={81}>
        Elevation
      </Label>
      <Label x={72} y={30}>
        Local pressure
      </Label>
      <Label x={276} y={95} anchor="end">
        Weather report
      </Label>
    </Drawing>
  ),
};
