import { useIsFocused } from '@react-navigation/native';
import { useSiteTimeline } from '@sugarhouse/client/monitoring/useSiteTimeline';
import { leakHuntHint } from '@sugarhouse/core/monitoring/leakHunt';
import Bell from 'lucide-react-native/icons/bell';
import Search from 'lucide-react-native/icons/search';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChartsView } from '@/components/monitor/ChartsView';
import { GuideNote, MomentList, MomentNote } from '@/components/monitor/Moments';
import { LinesView, ReadingsView } from '@/components/monitor/ReadingsView';
import { TimelineDeck } from '@/components/monitor/TimelineDeck';
import { useSiteViews, type SiteTab } from '@/components/monitor/useSiteViews';
import { VacuumMap } from '@/components/monitor/VacuumMap';
import { WithSite, type SiteProps } from '@/components/monitor/WithSite';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFrame } from '@/components/ui/Screen';
import { Segmented, type Option } from '@/components/ui/Segmented';
import { space } from '@/constants/theme';
import { useNav } from '@/navigation/hooks';

function SiteDetail({ source, site }: SiteProps): ReactElement {
  const navigation = useNav();
  const view = useSiteTimeline(source, site);
  const { tab, sensor, moment, hunt, showTab, openSensor, openMoment, closeNote } = useSiteViews(site, view);
  const { moments = [] } = site;
  const { utcOffsetAt } = source.clock;
  const { move } = view;

  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) move({ type: 'pause' });
  }, [isFocused, move]);

  const tabs: Option<SiteTab>[] = [
    { value: 'readings', label: 'Readings' },
    ...(site.hasMap ? [{ value: 'map', label: 'Map' } as const] : []),
    { value: 'charts', label: 'Charts' },
    ...(moments.length > 0 ? [{ value: 'moments', label: 'Moments' } as const] : []),
  ];
  const Readings = hunt === 'searching' ? LinesView : ReadingsView;
  const goLive = (): void => {
    move({ type: 'live' });
    if (moment) closeNote();
  };
  const openAlerts = (): void =>
    navigation.navigate('AlertSettings', { sourceId: source.id, siteId: site.id });

  return (
    <ScreenFrame
      eyebrow={source.badge}
      title={site.name}
      testID="site-screen"
      actions={source.loadAlerts && <IconButton icon={Bell} label="Alert settings" onPress={openAlerts} />}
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
        {tab === 'readings' && <Readings status={view.status} onOpen={openSensor} />}
        {tab === 'map' && <VacuumMap source={source} site={site} status={view.status} onOpen={openSensor} />}
        {tab === 'charts' && <ChartsView view={view} utcOffsetAt={utcOffsetAt} focus={sensor} />}
        {tab === 'moments' && (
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
