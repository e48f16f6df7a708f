import { checkDesign } from '@sugarhouse/core/bom/check/checkDesign';
import type { Finding } from '@sugarhouse/core/bom/check/finding';
import { listMaterials, type Materials, type Purchasing } from '@sugarhouse/core/bom/list/materials';
import { readNetwork, type Network } from '@sugarhouse/core/bom/network/network';
import { purchasingFrom } from '@sugarhouse/core/bom/ownRecords';
import { settingsFrom, type Settings } from '@sugarhouse/core/bom/settings';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { useMemo } from 'react';
import { useMapDocument } from '../maps/useMapDocument';
import { useUnits } from '../state/hooks';
import { useOwnRecordStore, useRecords } from '../store/hooks';

// Numbers and prices always come from the user's own store, so someone viewing a shared map never sees its owner's.

export function useBomSettings(): Settings | undefined {
  const own = useRecords('bomSetting', '', useOwnRecordStore());
  return useMemo(() => own && settingsFrom(own), [own]);
}

function usePurchasing(mapId: string): Purchasing | undefined {
  const store = useOwnRecordStore();
  const packs = useRecords('bomPack', '', store);
  const prices = useRecords('bomPrice', '', store);
  const onHand = useRecords('bomOnHand', mapId, store);
  const custom = useRecords('bomCustomItem', mapId, store);
  return useMemo(
    () => packs && prices && onHand && custom && purchasingFrom(packs, prices, onHand, custom),
    [packs, prices, onHand, custom],
  );
}

export interface Bom {
  document: MapDocument;
  network: Network;
  purchasing: Purchasing;
  materials: Materials;
  findings: Finding[];
}

/** A map's list and design check, live. Undefined while it loads; null if there is no such map. */
export function useBom(mapId: string, purpose: Materials['purpose'] = 'build'): Bom | null | undefined {
  const document = useMapDocument(mapId);
  const settings = useBomSettings();
  const purchasing = usePurchasing(mapId);
  const system = useUnits();
  // Reading the network is most of the work, and a change of price or units does not repeat it.
  const network = useMemo(
    () => document && settings && readNetwork(document, settings),
    [document, settings],
  );
  const findings = useMemo(() => network && checkDesign(network, system), [network, system]);
  return useMemo(() => {
    if (document === null) return null;
    if (!document || !network || !findings || !purchasing) return undefined;
    return {
      document,
      network,
      purchasing,
      findings,
      materials: listMaterials(network, purchasing, system, purpose),
    };
  }, [document, network, findings, purchasing, system, purpose]);
}

export const isEmptyBom = ({ network: { mainlines, laterals, pins, stands }, purchasing }: Bom): boolean =>
  [mainlines, laterals, pins, stands, purchasing.customItems].every(({ length }) => length === 0);
