import type { SavedArea } from '@sugarhouse/client/terrain/useSavedArea';
import { formatMegabytes } from '@sugarhouse/client/terrain/wording';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { Working } from './Working';

export function SaveArea({ area, subject }: { area: SavedArea; subject: string }): ReactElement {
  const { state } = area;
  const clear = useAction(async () => {
    const isSure = await confirm({
      title: 'Remove all terrain from this device?',
      message: 'Your maps and their heights stay. Terrain for every map will need a signal again.',
      confirmLabel: 'Remove terrain',
      danger: true,
    });
    if (isSure) await area.clear();
  });
  return (
    <View style={{ gap: space.sm }}>
      <Text variant="section">With no signal</Text>
      {area.error && <Banner tone="danger" message={`${area.error} What had arrived is kept.`} />}
      {state === 'tooLarge' && (
        <Banner
          tone="warning"
          message={`There is too much ground in ${subject} to save at once. Terrain that you looked at lately stays on this device.`}
        />
      )}
      {state === 'saved' && (
        <Banner
          tone="success"
          message={`Terrain for ${subject} is saved on this device.`}
          action={{ label: 'Remove', onPress: clear.run }}
        />
      )}
      {state === 'saving' && <Working label="Saving terrain" fraction={area.fraction} onStop={area.stop} />}
      {(state === 'checking' || state === 'unsaved') && (
        <>
          <Text variant="caption">
            This device keeps only the terrain that you looked at lately. Save all of {subject} before you
            walk out
            {area.missingBytes > 0 && ` (about ${formatMegabytes(area.missingBytes)})`}.
          </Text>
          <Button label="Save this area" icon={Download} busy={state === 'checking'} onPress={area.save} />
        </>
      )}
    </View>
  );
}
