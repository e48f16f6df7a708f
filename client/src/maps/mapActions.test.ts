import { newLine, newMap, unsaved } from '@sugarhouse/core/maps/makers';
import { expect, test } from 'vitest';
import { createMemoryStorage } from '../store/deviceStorage';
import { RecordStore } from '../store/recordStore';
import { saveImport } from './mapActions';

test.each([
  ['sample', [310, 300]],
  ['server', [null, null]],
])(
  'lines from the simulated hillside, added to a map on %s terrain, have heights %j',
  async (terrain, heights) => {
    const store = new RecordStore({
      storage: createMemoryStorage(),
      owner: 'guest',
      newId: () => 'id',
      now: Date.now,
    });
    const points = [
      [44.5, -72.8, 310],
      [44.501, -72.8, 300],
    ];
    const document = {
      map: unsaved(newMap({ id: 'file', name: 'Sample copy', terrain: 'sample' })),
      lines: [unsaved(newLine({ id: 'line', mapId: 'file', points, heightSource: 'terrain' }))],
      pins: [],
      areas: [],
    };
    await saveImport(store, document, unsaved(newMap({ id: 'mine', name: 'Mine', terrain })));
    expect(store.list('line', 'mine')[0].points.map((point) => point[2])).toEqual(heights);
  },
);
