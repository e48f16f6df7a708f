import crc32 from 'crc-32';
import type { BomCustomItem, BomOnHand, BomPack, BomPrice, BomSetting } from '../records/bom';
import type { Draft } from '../records/record';
import type { Purchasing } from './list/materials';
import { SETTING_RULES, type SettingKey } from './settings';

// Ids follow from what a record is about, so two devices that price one item edit one record.
// Going back to a default deletes the record, and a later change of default then reaches everyone.

export function settingRecord(key: SettingKey, value: number | null): Draft<BomSetting> {
  const deleted = value === null || value === SETTING_RULES[key].standard;
  return { kind: 'bomSetting', id: `bomSetting-${key}`, key, value: value ?? 0, deleted };
}

export const priceRecord = (key: string, cents: number | null): Draft<BomPrice> => ({
  kind: 'bomPrice',
  id: `bomPrice-${key}`,
  key,
  cents: cents ?? 0,
  deleted: cents === null,
});

export const packRecord = (key: string, size: number | null): Draft<BomPack> => ({
  kind: 'bomPack',
  id: `bomPack-${key}`,
  key,
  size: size ?? 1,
  deleted: size === null,
});

/** A map's id and an item's key together are too long for a record id, so the map's is hashed. */
export const onHandRecord = (mapId: string, key: string, amount: number): Draft<BomOnHand> => ({
  kind: 'bomOnHand',
  id: `bomOnHand-${(crc32.str(mapId) >>> 0).toString(36)}-${key}`,
  mapId,
  key,
  amount,
  deleted: amount === 0,
});

export const purchasingFrom = (
  packs: readonly BomPack[],
  prices: readonly BomPrice[],
  onHand: readonly BomOnHand[],
  customItems: readonly BomCustomItem[],
): Purchasing => ({
  packSizes: new Map(packs.map(({ key, size }) => [key, size])),
  pricesCents: new Map(prices.map(({ key, cents }) => [key, cents])),
  onHand: new Map(onHand.map(({ key, amount }) => [key, amount])),
  customItems,
});
