import { FIT_PADDING, type Padding } from '@sugarhouse/client/maps/viewport';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Mountain from 'lucide-react-native/icons/mountain';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { cardShadow, colors, space, TOUCH_TARGET } from '@/constants/theme';

export const CONTROLS_PADDING: Padding = { ...FIT_PADDING, top: 80, right: TOUCH_TARGET + space.gutter };

interface Props {
  /** A sheet has taken much of the map's room, so only the buttons that move the view stay. */
  isCompact: boolean;
  onList: () => void;
  onSearch: () => void;
  onTerrain: () => void;
  onZoom: (by: number) => void;
  onLocate: () => void;
}

/** Zoom has buttons because a pinch needs two bare fingers. */
export function MapControls({
  isCompact,
  onList,
  onSearch,
  onTerrain,
  onZoom,
  onLocate,
}: Props): ReactElement {
  return (
    <View style={styles.column}>
      {!isCompact && (
        <View style={styles.pair}>
          <IconButton icon={Search} label="Go to a place" look="quiet" onPress={onSearch} />
          <IconButton icon={List} label="List lines, pins and areas" look="quiet" onPress={onList} />
          <IconButton icon={Mountain} label="Terrain" look="quiet" onPress={onTerrain} />
        </View>
      )}
      <View style={styles.pair}>
        <IconButton icon={Plus} label="Zoom in" look="quiet" onPress={() => onZoom(1)} />
        <IconButton icon={Minus} label="Zoom out" look="quiet" onPress={() => onZoom(-1)} />
      </View>
      <IconButton icon={LocateFixed} label="My location" look="primary" onPress={onLocate} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', right: space.md, bottom: space.md, gap: space.sm },
  pair: {
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.card,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.border,
    ...cardShadow,
  },
});
