import { randomUUID } from 'node:crypto';
import { aScreenshot } from '@sugarhouse/backend/feedback/testing';
import type { MapDocument } from '@sugarhouse/core/records/map';
import { Outbox } from '../../src/feedback/outbox';
import { WalkRecorder } from '../../src/maps/walkRecorder';
import { checkForAlerts } from '../../src/monitoring/alertCheck';
import type { PushChannel } from '../../src/monitoring/pushChannel';
import type { Runtime } from '../../src/runtime';
import { ReceivedShelf } from '../../src/sharing/receivedShelf';
import { MAP_ID, WOODS } from './everyKind';

/** Resolves to the number of alerts that the device had not been told of. */
export const tellAlerts = async (app: Runtime) =>
  (await checkForAlerts(app, { receive: async () => true } as unknown as PushChannel)).told;

/** Stores one of each thing that a device keeps beside its records. */
export async function writeBesideRecords(app: Runtime, document: MapDocument) {
  const { storage, api } = app;
  const { accountId } = app.session!;
  app.setPreference('units', 'metric');
  app.setPreference(`log/${accountId}/lastSupplier`, 'ridge');
  app.setPreference(`feedback/${accountId}/draft`, 'Half a thought');

  const walk = new WalkRecorder(storage, accountId, MAP_ID);
  await walk.begin('walked');
  await walk.add({ lat: WOODS[0], lon: WOODS[1], at: 0, accuracyM: 5, altitudeM: 400, altitudeErrorM: 8 });

  const received = {
    key: document.map.id,
    document,
    link: null,
    receivedAt: 1,
    isChanged: false,
    problem: null,
  };
  await new ReceivedShelf(storage, accountId).write(received);
  const message = {
    id: randomUUID(),
    text: 'Written with no signal',
    createdAt: Date.now(),
    app: '0.1.0 web',
  };
  await new Outbox(storage, api, accountId).add(message, (await aScreenshot(8, 8)).toString('base64'));
  await tellAlerts(app);
}

export async function readBesideRecords({ storage, api, session }: Runtime) {
  const { accountId } = session!;
  const walk = new WalkRecorder(storage, accountId, MAP_ID);
  await walk.load();
  return {
    walk: walk.state.walk,
    received: await new ReceivedShelf(storage, accountId).read(),
    feedback: await new Outbox(storage, api, accountId).list(),
  };
}
