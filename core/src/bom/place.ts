import type { LatLon } from '../records/map';

/** Where on the map an item or a finding comes from: whole lines, pins and areas, and spots on them. */
export interface Place {
  featureIds: string[];
  spots: LatLon[];
}
