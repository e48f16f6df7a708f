import { AREA_FILL_OPACITY, INK } from '@sugarhouse/client/maps/inks';
import { THUMBNAIL_SIZE, thumbnailPaths } from '@sugarhouse/client/maps/thumbnail';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { useMemo, type ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { radii } from '@/constants/theme';

/** A map's shape at a glance, for a list. */
export function MapThumbnail({ document }: { document: MapDocument }): ReactElement {
  const { areas, lines, pins } = useMemo(() => thumbnailPaths(document), [document]);
  return (
    <Svg
      aria-hidden
      width={THUMBNAIL_SIZE}
      height={THUMBNAIL_SIZE}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Rect width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} rx={radii.control} fill={INK.ground} />
      <Path d={areas} stroke={INK.area} fill={INK.area} fillOpacity={AREA_FILL_OPACITY} />
      <Path d={lines} stroke={INK.mainline} strokeWidth={1.5} />
      <Path d={pins} stroke={INK.pin} strokeWidth={4} />
    </Svg>
  );
}
