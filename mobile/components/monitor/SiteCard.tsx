import { badgeOf, type LiveSite, type SiteSource } from '@sugarhouse/client/monitoring/siteSource';
import { useLiveStatus } from '@sugarhouse/client/monitoring/useLiveStatus';
import { useUnits } from '@sugarhouse/client/state/hooks';
import { finishedSeasonName } from '@sugarhouse/core/monitoring/seasonSpan';
import { allStatuses } from '@sugarhouse/core/monitoring/siteStatus';
import { formatFreshness, formatReading } from '@sugarhouse/core/monitoring/wording';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space } from '@/constants/theme';
import { useNav } from '@/navigation/hooks';
import { SensorTiles } from './SensorTiles';
import { VerdictChip } from './VerdictChip';

/** A site in the list: how it stands now, and the way in. */
export function SiteCard({ source, site }: { source: SiteSource; site: LiveSite }): ReactElement {
  const navigation = useNav();
  const system = useUnits();
  const { status, now } = useLiveStatus(site, source.clock);
  const main = allStatuses(status).find(({ value }) => value !== null);
  const address = { sourceId: source.id, siteId: site.id };
  const badge = badgeOf(source, site);
  const finished = finishedSeasonName(site.season, now);
  const note = finished ? `Off season. Open it to replay the ${finished}.` : source.liveNote;
  return (
    <View style={styles.site} testID="site-card">
      <Touchable onPress={() => navigation.navigate('Site', address)}>
        <HeroCard
          label={site.name}
          figure={main ? formatReading(main.value, main.sensor.kind, system) : 'No readings yet'}
          caption={main ? `${main.sensor.name} · ${formatFreshness(main)}` : 'Waiting for its gateway'}
        >
          <View style={styles.chips}>
            {main && !finished && <VerdictChip status={status} />}
            {badge && <Chip label={badge} tone={badge === 'Simulated' ? 'warning' : 'info'} />}
          </View>
          {note && (
            <Text variant="caption" color={colors.onPrimaryMuted}>
              {note}
            </Text>
          )}
          <View style={styles.chevron}>
            <ChevronRight size={24} color={colors.accent} />
          </View>
        </HeroCard>
      </Touchable>
      <SensorTiles
        statuses={main ? [...status.temperatures, ...status.tanks] : []}
        onOpen={({ id }) => navigation.navigate('Site', { ...address, sensorId: id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  site: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chevron: { position: 'absolute', top: 50, right: space.lg },
});
