import { CodeReader } from '@sugarhouse/client/sharing/codeReader';
import { useReceivedMaps } from '@sugarhouse/client/sharing/useReceivedMaps';
import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useMemo, useSyncExternalStore, type ReactElement } from 'react';
import { QrScanner } from '@/components/scanner/QrScanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useNav } from '@/navigation/hooks';
import { outcomeFeedback } from '@/services/haptics';
import { pickFile } from '@/services/pickFile';

export default function ImportMapScreen(): ReactElement {
  const navigation = useNav();
  const { received } = useReceivedMaps();
  const reader = useMemo(() => new CodeReader(received), [received]);
  const { fraction, isLookingUp, problem, opened } = useSyncExternalStore(reader.subscribe, reader.getState);
  const picking = useAction(async () => {
    const file = await pickFile();
    if (file) await reader.readFile(file.blob);
  });

  useEffect(() => void (problem && outcomeFeedback('error')), [problem]);
  useEffect(() => {
    if (!opened) return;
    outcomeFeedback('success');
    navigation.replace('SharedMap', { code: opened.key });
  }, [opened, navigation]);

  return (
    <Screen title="Import via QR" testID="import-map">
      <QrScanner
        onText={reader.read}
        hint={fraction === null ? 'Point at a map’s share code' : 'Keep scanning until the bar is full'}
        typedLabel="Or type the share ID, or paste the link"
        placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
      >
        {problem && <Banner tone="danger" message={problem.message} testID="scan-problem" />}
        {isLookingUp && <Banner message="Fetching the map…" />}
        {fraction !== null && (
          <Card>
            <Text variant="strong">Receiving the map: {Math.round(fraction * 100)} %</Text>
            <ProgressBar label="Receiving the map" fraction={fraction} />
          </Card>
        )}
      </QrScanner>
      <Button
        label="Open a shared map file"
        icon={FileUp}
        look="outline"
        busy={picking.isBusy}
        onPress={picking.run}
      />
    </Screen>
  );
}
