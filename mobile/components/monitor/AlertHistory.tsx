import { useUnits } from '@sugarhouse/client/state/hooks';
import { groupIntoEpisodes, type FiredAlert } from '@sugarhouse/core/monitoring/alerts';
import { FINEST_STEP_MS } from '@sugarhouse/core/monitoring/series';
import { formatInstant, formatReading } from '@sugarhouse/core/monitoring/wording';
import { formatCount } from '@sugarhouse/core/units/format';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useNav } from '@/navigation/hooks';
import type { SiteProps } from './WithSite';

/** Fired alerts with their repeats folded in. A tap shows the sensor at that time. */
export function AlertHistory({
  source,
  site,
  fired,
}: SiteProps & { fired: readonly FiredAlert[] }): ReactNode {
  const navigation = useNav();
  const system = useUnits();
  if (fired.length === 0) return <Text variant="caption">No alert has fired.</Text>;

  return groupIntoEpisodes(fired).map(({ first, count }) => {
    const sensor = site.sensors.find(({ id }) => id === first.sensorId);
    if (!sensor) return null;
    // The first step of the timeline at which the reading had arrived.
    const at = String(Math.ceil(first.at / FINEST_STEP_MS) * FINEST_STEP_MS);
    return (
      <Row
        key={`${first.ruleId}/${first.at}`}
        icon={BellRing}
        tone="warning"
        title={`${sensor.name} at ${formatReading(first.value, sensor.kind, system)}`}
        subtitle={formatInstant(first.at, source.clock.utcOffsetAt)}
        trailing={<Chip label={formatCount(count, 'alert')} />}
        onPress={() =>
          navigation.popTo('Site', { sourceId: source.id, siteId: site.id, sensorId: sensor.id, at })
        }
        testID="fired-alert"
      />
    );
  });
}
