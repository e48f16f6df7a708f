import { DEFAULT_TAPS_PER_ACRE, type Area, type Line, type Pin, type WoodsMap } from '../records/map';
import type { Draft, SyncedRecord } from '../records/record';

export const DEFAULT_DIAMETER_IN: Record<Line['lineKind'], number> = { mainline: 1, lateral: 5 / 16 };

/** The fields that a maker needs, and any others that should differ from the defaults. */
type Given<Made extends SyncedRecord, Needed extends keyof Made> = Pick<Made, 'id' | Needed> &
  Partial<Omit<Made, 'kind'>>;

export const newMap = (given: Given<WoodsMap, 'name'>): Draft<WoodsMap> => ({
  kind: 'map',
  center: null,
  terrain: 'server',
  ...given,
});

export const newLine = (given: Given<Line, 'mapId' | 'points'>): Draft<Line> => ({
  kind: 'line',
  name: '',
  lineKind: 'mainline',
  diameterIn: DEFAULT_DIAMETER_IN[given.lineKind ?? 'mainline'],
  heightSource: 'none',
  taps: null,
  wetDry: false,
  status: 'planned',
  ...given,
});

export const newPin = (given: Given<Pin, 'mapId' | 'lat' | 'lon'>): Draft<Pin> => ({
  kind: 'pin',
  type: 'other',
  elevM: null,
  name: '',
  note: '',
  status: 'planned',
  ...given,
});

export const newArea = (given: Given<Area, 'mapId' | 'polygon'>): Draft<Area> => ({
  kind: 'area',
  name: '',
  tapsPerAcre: DEFAULT_TAPS_PER_ACRE,
  ...given,
});

/** A draft as a whole record, for a map that is read from a file or a code and lives in no store. */
export const unsaved = <Made extends Draft>(
  draft: Made,
): Made & Pick<SyncedRecord, 'updatedAt' | 'rev' | 'deleted'> => ({
  ...draft,
  updatedAt: 0,
  rev: 'unsaved',
  deleted: false,
});
