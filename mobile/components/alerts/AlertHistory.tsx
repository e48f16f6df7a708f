import { targetOf } from '@sugarhouse/client/monitoring/alertCheck';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { groupIntoEpisodes, type FiredAlert } from '@sugarhouse/core/monitoring/alerts';
import { formatInstant, formatReading } from '@sugarhouse/core/monitoring/wording';
import { formatCount } from '@sugarhouse/core/units/format';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useNav } from '@/navigation/hooks';
import type { SiteProps } from '@/components/monitor/WithSite';

const MAX_EPISODES = 100;

/** Fired alerts with their repeats folded in. A tap shows the sensor at that time. */
export function AlertHistory({
  source,
  site,
  fired,
}: SiteProps & { fired: readonly FiredAlert[] }): ReactNode {
  const navigation = useNav();
  const system = useUnits();
  if (fired.length === 0) return <Text variant="caption">No alert has fired.</Text>;

  return groupIntoEpisodes(fired)
    .slice(0, MAX_EPISODES)
    .map(({ first, count }) => {
      const sensor = site.sensors.find(({ id }) => id === first.sensorId);
      if (!sensor) return null;
      const open = (): void => navigation.popTo('Site', { sourceId: source.id, ...targetOf(site.id, first) });
      return (
        <Row
          key={`${first.ruleId}/${first.at}`}
          icon={BellRing}
          tone="warning"
          title={`${sensor.name} at ${formatReading(first.value, sensor.kind, system)}`}
          subtitle={formatInstant(first.at, source.clock.utcOffsetAt)}
          trailing={<Chip label={formatCount(count, 'alert')} />}
          // The timeline reaches back no further than its season.
          onPress={first.at >= site.season.from ? open : undefined}
          testID="fired-alert"
        />
      );
    });
}
