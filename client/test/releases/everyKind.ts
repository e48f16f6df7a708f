import { onHandRecord, packRecord, priceRecord } from '@sugarhouse/core/bom/ownRecords';
import { aBarrel } from '@sugarhouse/core/log/fixtures/barrels';
import { aLoad, aPayment, aSupplier } from '@sugarhouse/core/log/fixtures/records';
import { EMPTY_PROFILE } from '@sugarhouse/core/records/profile';
import type { Draft, RecordKind, RecordOf } from '@sugarhouse/core/records/record';

export const WOODS: [number, number] = [44.5, -72.8];
export const MAP_ID = 'north-woods';
const onMap = { mapId: MAP_ID, name: 'Côte nord', status: 'planned' } as const;

export const EVERY_KIND: { [Kind in RecordKind]: Draft<RecordOf<Kind>> } = {
  profile: { ...EMPTY_PROFILE, producerName: 'Érablière du Nord', address: '1 Sugar Hill Road' },
  season: { kind: 'season', id: 'season-2026', year: 2026, tapCount: 1200 },
  supplier: aSupplier({
    id: 'ridge',
    name: 'Ridge Farm',
    rate: { type: 'perGallonBrix', amount: 0.055, unit: 'L' },
  }),
  load: aLoad({ id: 'first-run', supplierId: 'ridge', note: 'Cloudy 🍁' }),
  payment: aPayment({ id: 'first-check', supplierId: 'ridge' }),
  barrel: aBarrel({ id: 'first-barrel', pricePerLb: 2.65 }),
  map: { kind: 'map', id: MAP_ID, name: 'North woods', center: WOODS, terrain: 'server' },
  line: {
    kind: 'line',
    id: 'mainline',
    ...onMap,
    lineKind: 'mainline',
    diameterIn: 1,
    points: [
      [...WOODS, 400],
      [44.501, -72.8, null],
      [44.502, -72.801, 412.5],
    ],
    heightSource: 'gps',
    heightErrorM: 6,
    typedEndsM: [400, null],
    gaps: [1],
    taps: 240,
    wetDry: false,
  },
  pin: { kind: 'pin', id: 'tank', ...onMap, type: 'tank', lat: 44.5, lon: -72.8, elevM: 400, note: '' },
  area: {
    kind: 'area',
    id: 'stand',
    mapId: MAP_ID,
    name: 'Old stand',
    polygon: [WOODS, [44.502, -72.8], [44.502, -72.802]],
    tapsPerAcre: 60,
  },
  bomSetting: { kind: 'bomSetting', id: 'bomSetting-wastePct', key: 'wastePct', value: 12 },
  bomPack: packRecord('spout', 250),
  bomPrice: priceRecord('spout', 4500),
  bomOnHand: onHandRecord(MAP_ID, 'spout', 80),
  bomCustomItem: {
    kind: 'bomCustomItem',
    id: 'ladder',
    mapId: MAP_ID,
    name: 'Sap ladder',
    quantity: 1,
    priceCents: null,
    equipment: true,
  },
};
