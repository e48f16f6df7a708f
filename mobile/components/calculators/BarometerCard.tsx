import { useUnits } from '@sugarhouse/client/state/hooks';
import { AIR_PRESSURE } from '@sugarhouse/core/calculators/measures';
import { writerFor } from '@sugarhouse/core/calculators/writing';
import { HECTOPASCALS_PER_INHG } from '@sugarhouse/core/units/measures';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import type { BarometerState } from './useBarometer';

const JUST_NOW_MS = 60_000;
const SOURCES = [
  { value: true, label: 'Phone’s barometer' },
  { value: false, label: 'By hand' },
];

interface Props extends BarometerState {
  /** The reading is fresh and plausible, and the result comes from it. */
  isUsed: boolean;
  now: number;
}

export function BarometerCard({ isChosen, choose, reading, isUsed, now }: Props): ReactElement {
  const { round } = writerFor(useUnits());
  return (
    <Card form>
      <Segmented label="Pressure from" options={SOURCES} value={isChosen} onChange={choose} />
      {reading && (
        <Row
          flat
          icon={Gauge}
          title={round(reading.hectopascals / HECTOPASCALS_PER_INHG, AIR_PRESSURE)}
          subtitle={`Local pressure, read ${now - reading.at < JUST_NOW_MS ? 'just now' : `${formatDistanceStrict(reading.at, now)} ago`}`}
        />
      )}
      {isChosen && !isUsed && (
        <Banner
          tone={reading ? 'warning' : 'info'}
          message={
            reading
              ? 'That reading is too old or out of range, so it is not used. Enter the pressure below.'
              : 'Waiting for the barometer. If nothing comes, allow Motion in the phone’s settings, or enter the pressure below.'
          }
        />
      )}
    </Card>
  );
}
