import { INK } from '@sugarhouse/client/maps/inks';
import type { MapSurfaceProps } from '@sugarhouse/client/maps/surface';
import type { Viewport } from '@sugarhouse/client/maps/viewport';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TextLimit } from '@/components/ui/Text';
import { CRAMPED_TEXT_SCALE, space } from '@/constants/theme';
import { MapSurface } from './MapSurface';
import { ScaleBar } from './ScaleBar';

interface Props extends MapSurfaceProps {
  /** It fills a flex parent unless this gives it a height. */
  style?: StyleProp<ViewStyle>;
  /** A banner along the top of the map. */
  notice?: ReactNode;
  /** Controls that lie over the map. */
  children?: ReactNode;
}

/** A scene over its map's terrain: on Google Maps on a phone, and on Leaflet in a browser. */
export function MapCanvas({ style, notice, children, onViewportChange, ...surface }: Props): ReactElement {
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const follow = (next: Viewport): void => {
    setViewport(next);
    onViewportChange?.(next);
  };
  return (
    <View testID="map-canvas" style={[styles.frame, style]}>
      <MapSurface {...surface} onViewportChange={follow} />
      {viewport && <ScaleBar viewport={viewport} />}
      {notice && (
        <View style={styles.notice}>
          <TextLimit value={CRAMPED_TEXT_SCALE}>{notice}</TextLimit>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: 'hidden', backgroundColor: INK.ground },
  notice: { position: 'absolute', top: space.sm, left: space.md, right: space.md },
});
