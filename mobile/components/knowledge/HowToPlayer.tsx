import { useEvent } from 'expo';
import { useVideoPlayer, VideoView, type VideoSource } from 'expo-video';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { LoadingState } from '@/components/ui/States';
import { Touchable } from '@/components/ui/Touchable';
import { colors, CONTENT_WIDTH, radii, space } from '@/constants/theme';
import { useVideoSource } from '@/services/videoSource';
import { PlayMark } from './PlayMark';
import { VIDEO_SHAPE, type HowToVideo } from './videos';

/** The header and footer, and a glimpse of the steps below. */
const HEIGHT_AROUND = 210;
const LEAST_HEIGHT = 400;
const BEZEL = 4;
const FAILED = 'The video cannot be played. Its steps are below.';

function Player({ source }: { source: VideoSource }): ReactElement {
  const [hasStarted, setStarted] = useState(false);
  const player = useVideoPlayer(source, (created) => {
    // The videos are silent, so they should not stop the sugarhouse radio.
    created.muted = true;
    created.audioMixingMode = 'mixWithOthers';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  if (status === 'error') return <Banner tone="warning" message={FAILED} />;
  return (
    <>
      <VideoView
        player={player}
        nativeControls={hasStarted}
        fullscreenOptions={{ enable: true }}
        playsInline
        contentFit="contain"
        style={styles.video}
      />
      {!hasStarted && (
        <Touchable
          aria-label="Play video"
          style={styles.cover}
          onPress={() => {
            setStarted(true);
            player.play();
          }}
        >
          <PlayMark size={76} />
        </Touchable>
      )}
    </>
  );
}

export function HowToPlayer({ video }: { video: HowToVideo }): ReactElement {
  const { source, retry } = useVideoSource(video.file);
  const window = useWindowDimensions();
  const width = Math.min(
    Math.max(LEAST_HEIGHT, window.height - HEIGHT_AROUND) * VIDEO_SHAPE,
    Math.min(window.width, CONTENT_WIDTH) - 2 * (space.gutter + BEZEL),
  );
  if (retry)
    return <Banner tone="warning" message={FAILED} action={{ label: 'Try again', onPress: retry }} />;
  return (
    <View style={styles.bezel}>
      <View style={[styles.frame, { width, height: width / VIDEO_SHAPE }]}>
        {source === undefined ? <LoadingState /> : <Player source={source} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: { alignSelf: 'center', padding: BEZEL, borderRadius: radii.card, backgroundColor: colors.overlay },
  frame: {
    justifyContent: 'center',
    borderRadius: radii.card - BEZEL,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  video: { position: 'absolute', width: '100%', height: '100%', backgroundColor: colors.overlay },
  // Dimmed, so that the first frame is not taken for the app itself.
  cover: { flex: 1, backgroundColor: colors.scrim, alignItems: 'center', justifyContent: 'center' },
});
