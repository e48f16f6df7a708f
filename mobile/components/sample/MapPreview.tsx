import { sceneOf } from '@sugarhouse/client/maps/scene';
import type { MapDocument } from '@sugarhouse/core/records/map';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapCanvas } from '@/components/map/MapCanvas';
import { Chip } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';

const PADDING = { top: 4, right: 4, bottom: 4, left: 4 };

/** The layout on its terrain, as one button. It does not pan, so the page scrolls under a thumb. */
export function MapPreview({
  document,
  onPress,
}: {
  document: MapDocument;
  onPress: () => void;
}): ReactElement {
  const scene = useMemo(
    () => sceneOf({ ...document, pins: [] }, { line: () => ({ flow: undefined, width: 3 }) }),
    [document],
  );
  return (
    <View>
      <MapCanvas map={document.map} scene={scene} padding={PADDING} style={styles.map} />
      <Touchable aria-label="Open the map" onPress={onPress} style={styles.cover}>
        <Chip label="Open the map" tone="primary" icon={Maximize} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 210, pointerEvents: 'none' },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: space.sm,
  },
});
