import { FIT_PADDING, type Padding } from '@sugarhouse/client/maps/viewport';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { space, TOUCH_TARGET } from '@/constants/theme';

export const CONTROLS_PADDING: Padding = { ...FIT_PADDING, right: TOUCH_TARGET + space.gutter };

type Props = Record<'onList' | 'onSearch' | 'onFit' | 'onLocate', () => void> & {
  /** A sheet has taken much of the map's room, so only the button for the producer's own place stays. */
  isCompact: boolean;
};

export function MapControls({ isCompact, onList, onSearch, onFit, onLocate }: Props): ReactElement {
  return (
    <View style={styles.column}>
      {!isCompact && <IconButton icon={Search} label="Go to a place" onPress={onSearch} />}
      {!isCompact && <IconButton icon={List} label="List lines, pins and areas" onPress={onList} />}
      {!isCompact && <IconButton icon={Maximize} label="Show the whole map" onPress={onFit} />}
      <IconButton icon={LocateFixed} label="My location" look="primary" onPress={onLocate} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', right: space.md, bottom: space.md, gap: space.sm },
});
