import { useIsFocused } from '@react-navigation/native';
import type { Loaded } from '@sugarhouse/client/monitoring/queries';
import { badgeOf } from '@sugarhouse/client/monitoring/siteSource';
import { useSiteTimeline } from '@sugarhouse/client/monitoring/useSiteTimeline';
import { leakHuntHint } from '@sugarhouse/core/monitoring/leakHunt';
import { finishedSeasonName } from '@sugarhouse/core/monitoring/seasonSpan';
import Bell from 'lucide-react-native/icons/bell';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChartsView } from '@/components/monitor/ChartsView';
import { LastKnownBanner } from '@/components/monitor/LastKnownBanner';
import { GuideNote, MomentList, MomentNote } from '@/components/monitor/Moments';
import { LinesView, ReadingsView } from '@/components/monitor/ReadingsView';
import { TimelineDeck } from '@/components/monitor/TimelineDeck';
import { useSiteViews, type SiteTab } from '@/components/monitor/useSiteViews';
import { VacuumMap } from '@/components/monitor/VacuumMap';
import { WithSite, type SiteProps } from '@/components/monitor/WithSite';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFrame } from '@/components/ui/Screen';
import { Segmented, type Option } from '@/components/ui/Segmented';
import { space } from '@/constants/theme';
import { useNav } from '@/navigation/hooks';

function SiteDetail({ source, site, query }: SiteProps & { query: Loaded<unknown> }): ReactElement {
  const navigation = useNav();
  const view = useSiteTimeline(source, site);
  const { tab, sensor, moment, hunt, showTab, openSensor, openMoment, closeNote } = useSiteViews(site, view);
  const { utcOffsetAt } = source.clock;
  const { moments, move } = view;

  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) move({ type: 'pause' });
  }, [isFocused, move]);

  const tabs: Option<SiteTab>[] = [
    { value: 'readings', label: 'Readings' },
    ...(site.hasMap ? [{ value: 'map', label: 'Map' } as const] : []),
    { value: 'charts', label: 'Charts' },
    { value: 'moments', label: 'Moments' },
  ];
  const Readings = hunt === 'searching' ? LinesView : ReadingsView;
  // With no lines to list, Readings has room for the charts too.
  const showsCharts = tab === 'charts' || (tab === 'readings' && view.status.lines.length === 0);
  const goLive = (): void => {
    move({ type: 'live' });
    if (moment) closeNote();
  };
  const address = { sourceId: source.id, siteId: site.id };
  const actions = (
    <>
      {source.loadAlerts && (
        <IconButton
          icon={Bell}
          label="Alert settings"
          onPress={() => navigation.navigate('AlertSettings', address)}
        />
      )}
      {site.setup && (
        <IconButton
          icon={Settings}
          label="Site setup"
          onPress={() => navigation.navigate('SiteSetup', address)}
        />
      )}
    </>
  );

  return (
    <ScreenFrame
      eyebrow={
        [badgeOf(source, site), finishedSeasonName(site.season, view.now)].filter(Boolean).join(' · ') ||
        undefined
      }
      title={site.name}
      testID="site-screen"
      actions={actions}
      footer={<TimelineDeck source={source} site={site} view={view} onLive={goLive} />}
    >
      <View style={styles.tabs}>
        <Segmented label="View" options={tabs} value={tab} onChange={showTab} />
      </View>
      <ScrollView
        key={`${tab}/${sensor?.id}/${moment?.id}`}
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        <LastKnownBanner query={query} />
        {moment && tab !== 'moments' && (
          <MomentNote
            moment={moment}
            moments={moments}
            title={hunt && `You found it: ${sensor?.name}`}
            onChoose={openMoment}
            onClose={closeNote}
          />
        )}
        {hunt === 'searching' && tab !== 'moments' && (
          <GuideNote
            icon={Search}
            title="Find the leak"
            text={leakHuntHint(view.status, view.isLive)}
            onClose={closeNote}
          />
        )}
        {tab === 'readings' && site.latest.length === 0 && (
          <Banner message="Nothing has come from this site’s gateway yet. Check that it has power, a connection and its key." />
        )}
        {tab === 'readings' && <Readings status={view.status} onOpen={openSensor} />}
        {tab === 'map' && <VacuumMap source={source} site={site} status={view.status} onOpen={openSensor} />}
        {showsCharts && <ChartsView view={view} utcOffsetAt={utcOffsetAt} focus={sensor} />}
        {tab === 'moments' && view.overview && (
          <MomentList moments={moments} utcOffsetAt={utcOffsetAt} onChoose={openMoment} />
        )}
      </ScrollView>
    </ScreenFrame>
  );
}

export default function SiteScreen(): ReactElement {
  return <WithSite title="Site" screen={SiteDetail} />;
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.md },
});
