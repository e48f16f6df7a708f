import { useUnits } from '@sugarhouse/client/state/hooks';
import type { Sensor } from '@sugarhouse/core/monitoring/site';
import { freshValue, type SiteStatus } from '@sugarhouse/core/monitoring/siteStatus';
import { formatFreshness, formatReading } from '@sugarhouse/core/monitoring/wording';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LineRow } from './LineRow';
import { SensorTiles } from './SensorTiles';
import { VerdictChip } from './VerdictChip';

interface Props {
  status: SiteStatus;
  onOpen: (sensor: Sensor) => void;
}

function LinesCard({ status, onOpen, note }: Props & { note: string }): ReactElement {
  const system = useUnits();
  return (
    <Card title="Vacuum by line" action={<Text variant="label">{note}</Text>}>
      {/* Keyed by place, since rewriting a row costs less than moving it while the timeline is dragged. */}
      {status.lines.map((line, place) => (
        <LineRow
          key={place}
          line={line}
          pumpInHg={freshValue(status.pump)}
          system={system}
          onPress={() => onOpen(line.sensor)}
        />
      ))}
    </Card>
  );
}

/** Only the lines and the pump, for someone who is to find the leak without being told. */
export function LinesView(props: Props): ReactElement {
  const system = useUnits();
  return (
    <LinesCard {...props} note={`Pump ${formatReading(freshValue(props.status.pump), 'vacuum', system)}`} />
  );
}

export function ReadingsView({ status, onOpen }: Props): ReactElement {
  const system = useUnits();
  const { pump, lines, tanks, temperatures } = status;
  return (
    <>
      {pump ? (
        <Touchable onPress={() => onOpen(pump.sensor)}>
          <HeroCard
            label={`${pump.sensor.name} · ${formatFreshness(pump)}`}
            figure={formatReading(pump.value, 'vacuum', system)}
            testID="pump-vacuum"
          >
            <VerdictChip status={status} />
          </HeroCard>
        </Touchable>
      ) : (
        <VerdictChip status={status} />
      )}
      <SensorTiles statuses={[...temperatures, ...tanks]} onOpen={onOpen} />
      {lines.length > 0 && <LinesCard status={status} onOpen={onOpen} note="Worst first" />}
    </>
  );
}
