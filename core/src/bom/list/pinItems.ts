import { roundUp } from '../../arithmetic';
import { Nearby } from '../../maps/nearby';
import type { Pin } from '../../records/map';
import { NearbyTracks } from '../network/nearbyTracks';
import type { Network } from '../network/network';
import { pumpCfmNeeded, tankGallonsNeeded } from '../network/outlets';
import type { ItemKind } from './catalogue';
import { isPlanned, type Tally } from './tally';

const WITH_EVERY: Partial<Record<Pin['type'], ItemKind[]>> = {
  pumpHouse: ['releaser', 'moistureTrap', 'checkValve'],
  tank: ['tankValve'],
  node: ['node', 'treeMount', 'battery'],
  gateway: ['gateway', 'antennaMount', 'powerSupply'],
};

/** A sensor this close to a tank reads its level. Any other reads vacuum on the nearest mainline. */
const AT_TANK_M = 9;

function tallySensors(tally: Tally, sensors: Pin[], { outlets, mainlines, plane, settings }: Network): void {
  const tanks = new Nearby(
    outlets.filter(({ pin }) => pin.type === 'tank'),
    ({ point }) => [point],
  );
  const lines = new NearbyTracks(sensors.length > 0 ? mainlines.map(({ track }) => track) : []);
  for (const pin of sensors) {
    const source = { feature: pin };
    const point = plane.toXY([pin.lat, pin.lon]);
    if (tanks.within(point, AT_TANK_M, 1).length > 0) {
      tally.add(['levelSensor'], 1, source);
      tally.add(['sensorBracket'], 1, source);
    } else {
      tally.add(['vacuumSensor'], 1, source);
      tally.add(['sensorSaddle', lines.nearest(point)?.track.line.diameterIn ?? 0], 1, source);
      tally.add(['sensorShutOff'], 1, source);
      tally.add(['sensorTubing'], settings.sensorTubingFt, source, { places: 1 });
    }
  }
}

/** The equipment of each planned pin. */
export function tallyPins(tally: Tally, network: Network): void {
  const { settings } = network;
  const pins = network.pins.filter(isPlanned);
  for (const pin of pins)
    for (const kind of WITH_EVERY[pin.type] ?? []) tally.add([kind], 1, { feature: pin });
  for (const { pin, servedTaps: taps } of network.outlets.filter((outlet) => isPlanned(outlet.pin))) {
    const source = { feature: pin };
    if (pin.type === 'tank') tally.add(['tank', tankGallonsNeeded(taps, settings)], 1, source, { taps });
    else {
      tally.add(['pump', roundUp(pumpCfmNeeded(taps, settings))], 1, source, { taps });
      tally.add(['gauge'], 1, source, { places: 1 });
    }
  }
  tallySensors(
    tally,
    pins.filter(({ type }) => type === 'sensor'),
    network,
  );
}
