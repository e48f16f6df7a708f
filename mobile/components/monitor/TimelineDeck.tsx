import type { LiveSite, SiteSource } from '@sugarhouse/client/monitoring/siteSource';
import type { SiteTimeline } from '@sugarhouse/client/monitoring/useSiteTimeline';
import { METRIC_NAMES } from '@sugarhouse/core/monitoring/site';
import { isWithin } from '@sugarhouse/core/monitoring/time';
import type { Zoom } from '@sugarhouse/core/monitoring/timeline';
import { formatInstant } from '@sugarhouse/core/monitoring/wording';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Segmented, type Option } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, space } from '@/constants/theme';
import { TimelineTrack, trackedKind } from './TimelineTrack';

const ZOOM_OPTIONS: Option<Zoom>[] = [
  { value: 'season', label: 'Season' },
  { value: 'week', label: 'Week' },
  { value: 'day', label: 'Day' },
];
const STEP_NAMES: Record<Zoom, string> = { season: 'one day', week: 'one hour', day: 'ten minutes' };

interface Props {
  source: SiteSource;
  site: LiveSite;
  view: SiteTimeline;
  onLive: () => void;
}

function captionOf({ source, site, view }: Props): string {
  if (!view.history) return 'Loading the season…';
  if (view.lacksDetail) return 'Finer detail could not be loaded';
  if (view.isLive) return source.liveNote ?? 'Drag to look back';
  const drawn = METRIC_NAMES[trackedKind(site)] + (view.freezes.length > 0 ? ', with frost in blue' : '');
  return view.moments.find(({ span }) => isWithin(view.at, span))?.title ?? drawn;
}

/** The timeline and its controls, pinned under every view of a site. */
export function TimelineDeck(props: Props): ReactElement {
  const { source, site, view, onLive } = props;
  const { timeline, isLive, error, move } = view;
  if (error) {
    const message = `The timeline could not be loaded. ${error.message}`;
    return <Banner tone="warning" message={message} action={{ label: 'Try again', onPress: view.retry }} />;
  }

  const step = STEP_NAMES[timeline.zoom];
  return (
    <View style={styles.deck}>
      <View style={styles.readout}>
        <View style={styles.fill}>
          <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.3} testID="timeline-time">
            {formatInstant(view.at, source.clock.utcOffsetAt)}
          </Text>
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {captionOf(props)}
          </Text>
        </View>
        <IconButton
          icon={ChevronLeft}
          look="quiet"
          label={`Earlier by ${step}`}
          onPress={() => move({ type: 'step', steps: -1 })}
        />
        <IconButton
          icon={ChevronRight}
          look="quiet"
          label={`Later by ${step}`}
          onPress={() => move({ type: 'step', steps: 1 })}
        />
      </View>
      <TimelineTrack site={site} view={view} utcOffsetAt={source.clock.utcOffsetAt} />
      <View style={styles.controls}>
        <IconButton
          icon={timeline.playing ? Pause : Play}
          look="primary"
          label={timeline.playing ? 'Pause' : 'Play'}
          onPress={() => move({ type: timeline.playing ? 'pause' : 'play' })}
        />
        <View style={styles.fill}>
          <Segmented
            label="Zoom"
            options={ZOOM_OPTIONS}
            value={timeline.zoom}
            onChange={(zoom) => move({ type: 'zoom', zoom })}
          />
        </View>
        <Touchable
          role="switch"
          aria-label="Live"
          aria-checked={isLive}
          onPress={onLive}
          style={[styles.live, isLive && styles.liveOn]}
        >
          <View style={[styles.dot, isLive && styles.dotOn]} />
          <Text
            variant="label"
            color={isLive ? colors.onPrimary : colors.primary}
            maxFontSizeMultiplier={1.3}
          >
            Live
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  deck: { gap: 2, marginTop: -space.sm, marginBottom: -space.xs },
  readout: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  fill: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  live: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 11,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  liveOn: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.inputBorder },
  dotOn: { backgroundColor: colors.accent },
});
