import { AREA_FILL_OPACITY, INK } from '@sugarhouse/client/maps/inks';
import { THUMBNAIL_SIZE, thumbnailPaths } from '@sugarhouse/client/maps/thumbnail';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { useMemo, type ReactElement } from 'react';

export function MapThumbnail({ document }: { document: MapDocument }): ReactElement {
  const paths = useMemo(() => thumbnailPaths(document), [document]);
  return (
    <svg
      aria-hidden
      width={THUMBNAIL_SIZE}
      height={THUMBNAIL_SIZE}
      fill="none"
      strokeLinecap="round"
      style={{ background: INK.ground }}
      className="shrink-0 rounded-control"
    >
      <path d={paths.areas} stroke={INK.area} fill={INK.area} fillOpacity={AREA_FILL_OPACITY} />
      <path d={paths.lines} stroke={INK.mainline} />
      <path d={paths.pins} stroke={INK.pin} strokeWidth={4} />
    </svg>
  );
}
