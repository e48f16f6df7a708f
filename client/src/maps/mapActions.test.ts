import { newLine, newMap, unsaved } from '@sugarhouse/core/maps/makers';
import { packMap } from '@sugarhouse/core/sharing/packedMap';
import { sharedCopy } from '@sugarhouse/core/sharing/sharedCopy';
import { expect, test } from 'vitest';
import { createMemoryStorage } from '../store/deviceStorage';
import { RecordStore } from '../store/recordStore';
import { openMapFile, saveImport } from './mapActions';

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

test('a shared map’s file opens as a new map, and a damaged one is refused', async () => {
  const map = unsaved(newMap({ id: 'theirs', name: 'Back forty' }));
  const bytes = packMap(sharedCopy({ map, lines: [], pins: [], areas: [] }, { withNotes: false }));
  const open = (content) => openMapFile({ name: 'woods.sugarmap', blob: new Blob([content]) }, () => 'mine');
  expect((await open(bytes)).document.map).toMatchObject({ id: 'mine', name: 'Back forty' });
  expect(await open(bytes.slice(0, -3))).toBeInstanceOf(Error);
});
