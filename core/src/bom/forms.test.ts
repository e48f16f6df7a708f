import { expect, it } from 'vitest';
import { findDraftProblems } from '../records/record';
import { METRES_PER_FOOT } from '../units/measures';
import { readCustomForm, readItemForm, readSetting, type ItemEntry } from './forms';
import { listMaterials } from './list/materials';
import { readNetwork } from './network/network';
import { onHandRecord, settingRecord } from './ownRecords';
import { DEFAULT_SETTINGS, settingsFrom } from './settings';
import { line, woods } from './testWoods';

const { items } = listMaterials(
  readNetwork(
    woods([
      line('Main', [
        [0, 0],
        [0, 900],
      ]),
    ]),
  ),
);
const read = (key: string, entry: Partial<ItemEntry>) =>
  readItemForm(
    items.find((item) => item.key === key)!,
    'woods',
    { price: null, packSize: null, onHand: null, ...entry },
    'metric',
  );

it('saves only what changed, to the cent', () => {
  expect(read('pipe-1', { packSize: 152.4 / METRES_PER_FOOT }).drafts).toEqual([]);
  expect(read('pipe-1', { price: 4.35 }).drafts).toMatchObject([
    { id: 'bomPrice-pipe-1', cents: 435, deleted: false },
  ]);
});

it('refuses part of a cent, an empty pack and half a fitting', () => {
  const { errors, drafts } = read('anchor', { price: 0.245, packSize: 0, onHand: 1.5 });
  expect(Object.values(errors)).toEqual([
    expect.stringContaining('whole cents'),
    'Enter 1 to 10,000,000.',
    'Enter a whole number.',
  ]);
  expect(drafts).toEqual([]);
  expect(
    readCustomForm({ id: 'a', mapId: 'b' }, { name: ' ', quantity: null, price: -1, equipment: false })
      .errors,
  ).toEqual({
    name: 'Enter a name.',
    quantity: 'Enter 1 or more.',
    price: 'Enter 0 to 1,000,000.',
  });
});

it("keeps each map's stock in a record of its own", () => {
  const [one, other] = ['a', 'b'].map((letter) => onHandRecord(letter.repeat(64), 'saddle-0_3125-1_25', 4));
  expect(one?.id).not.toBe(other?.id);
  expect(findDraftProblems(one!)).toEqual([]);
});

it('takes a limit as the metric message shows it', () => {
  expect(readSetting('joinFt', 0, 'metric')).toEqual({ error: 'Enter 0.3 m to 30.48 m.' });
  expect(readSetting('joinFt', 0.3 / METRES_PER_FOOT, 'metric')).toEqual({ value: 1 });
});

it('resets by deleting, and ignores a synced number that is unusable', () => {
  expect([settingRecord('dropIn', 36).deleted, settingRecord('dropIn', 30).deleted]).toEqual([true, false]);
  const own = [
    { key: 'dropIn', value: 30 },
    { key: 'wireTieSpacingIn', value: 0 },
    { key: 'later', value: 1 },
  ];
  expect(settingsFrom(own)).toEqual({ ...DEFAULT_SETTINGS, dropIn: 30 });
});
