import { useUnits } from '@sugarhouse/client/state/hooks';
import { pathLengthM } from '@sugarhouse/core/maps/geodesy';
import { walkedLine, walkStatus, type Walk } from '@sugarhouse/core/maps/walk';
import { formatLength } from '@sugarhouse/core/maps/wording';
import { formatNumber } from '@sugarhouse/core/units/format';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { confirm } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { Figure, FigureRow } from './Figures';
import { GpsSignal } from './GpsSignal';
import type { Fieldwork } from './useFieldwork';

const TICK_MS = 5000;

function RecordingStatus({ walk, fix }: { walk: Walk } & Pick<Fieldwork, 'fix'>): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  const { isRecording, message } = walkStatus(walk, fix, now);
  return <Banner tone={isRecording ? 'success' : 'warning'} message={message} />;
}

export function WalkPanel({ walk, fieldwork }: { walk: Walk; fieldwork: Fieldwork }): ReactElement {
  const units = useUnits();
  const { isRecording, fix } = fieldwork;
  const { points, gaps = [] } = useMemo(() => walkedLine(walk), [walk]);
  const stopping = useAction(fieldwork.stop);

  async function discard(): Promise<void> {
    const question = {
      title: 'Discard this walk?',
      message: 'Its points will be lost.',
      confirmLabel: 'Discard',
      danger: true,
    };
    if (points.length < 2 || (await confirm(question))) await fieldwork.discard();
  }

  return (
    <>
      <View style={styles.header}>
        <Text variant="section">{isRecording ? 'Walking a line' : 'Unfinished walk'}</Text>
        {isRecording && <GpsSignal fix={fix} />}
      </View>
      <FigureRow>
        <Figure label="Length" value={formatLength(pathLengthM(points), units)} />
        <Figure label="Points" value={formatNumber(points.length)} />
        <Figure label="Gaps" value={formatNumber(gaps.length)} />
      </FigureRow>
      {isRecording ? (
        <RecordingStatus walk={walk} fix={fix} />
      ) : (
        <Banner message="Every point was kept. Go back to its end and resume, or finish it as it is." />
      )}
      <ButtonRow>
        <Button label="Discard" look="outline" onPress={discard} />
        <Button
          label={isRecording ? 'Stop' : 'Finish'}
          look={isRecording ? 'primary' : 'outline'}
          grow={1}
          busy={stopping.isBusy}
          onPress={stopping.run}
        />
        {!isRecording && <Button label="Resume" grow={1} onPress={fieldwork.record} />}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
