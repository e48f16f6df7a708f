// The real server and web build, with an account that holds the simulated sample sugarbush in mid-season.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { WEB_DIR } from '@sugarhouse/backend/paths';
import { startStandIn } from '@sugarhouse/backend/testing/standIn';
import type { ClientId } from '@sugarhouse/core/accounts/oauth';
import { newArea, newMap, newPin } from '@sugarhouse/core/maps/makers';
import type { Draft } from '@sugarhouse/core/records/record';
import { brookEastAt, heightAtOffset, toLatLon, type Offset } from '@sugarhouse/core/sample/hillside';
import { generateSugarbush, recordsOfSugarbush } from '@sugarhouse/core/sample/sugarbush';
import { seedRecords, signedIn } from '../../e2e/support/account';
import { PHONE } from '../../e2e/support/phone';
import { fakeCameraArgs } from '../../e2e/support/qr';
import { browserLaunchOptions } from '../browser.mjs';

const NOW = '2026-03-27T16:10:00';
const MOST_LOOKS = 12;

export const BARE_MAP_ID = 'brook-lot';

/** Woods and a tank on the sample's hillside, with no line yet. */
function bareMap(): Draft[] {
  const mapId = BARE_MAP_ID;
  const byBrook = (eastM: number, northM: number): Offset => [brookEastAt(northM) + eastM, northM];
  const tank = byBrook(10, 0);
  const [lat, lon] = toLatLon(tank);
  const corners = [byBrook(-45, 35), byBrook(-70, 190), byBrook(5, 235), byBrook(85, 195), byBrook(65, 35)];
  return [
    newMap({ id: mapId, name: 'Brook lot', terrain: 'sample' }),
    newPin({ id: 'tank', mapId, type: 'tank', name: 'Tank', lat, lon, elevM: heightAtOffset(...tank) }),
    newArea({ id: 'maples', mapId, name: 'Maples', polygon: corners.map(toLatLon) }),
  ];
}

function seasonSoFar(): Draft[] {
  return recordsOfSugarbush(generateSugarbush()).flatMap((record): Draft[] => {
    if (record.kind === 'profile') return [{ ...record, address: '1 Example Road' }];
    if (record.kind === 'load' || record.kind === 'payment') return record.at < NOW ? [record] : [];
    if (record.kind !== 'barrel' || (record.shippedOn ?? record.filledOn) < NOW) return [record];
    return record.filledOn < NOW ? [{ ...record, status: 'packed', shippedOn: null, destination: '' }] : [];
  });
}

export interface Stage {
  /** Signed in, and at the Log tab if it is a phone. */
  page: Page;
  /** Opens a second device, with nothing on it. */
  newGuest: () => Promise<Page>;
  /** The film that every camera sees. */
  cameraFile: string;
}

/** Runs `use` on a device that is signed in to a fresh copy of that account. */
export async function onStage(
  { clientId, ...device }: BrowserContextOptions & { clientId?: ClientId },
  use: (stage: Stage) => Promise<void>,
): Promise<void> {
  const cameraFile = path.join(os.tmpdir(), `sugarhouse-camera-${process.pid}.y4m`);
  const launch = browserLaunchOptions();
  const browser = await chromium.launch({ ...launch, args: [...launch.args, ...fakeCameraArgs(cameraFile)] });
  // With a public address, share screens look as they do on a real server.
  const server = await startStandIn({ webDir: WEB_DIR, config: { publicUrl: 'https://sugarhouse.example' } });

  async function newGuest(): Promise<Page> {
    const page = await browser.newPage({
      ...PHONE,
      baseURL: server.url,
      deviceScaleFactor: 2,
      reducedMotion: 'reduce',
      serviceWorkers: 'block',
      ...device,
    });
    page.setDefaultTimeout(90_000);
    await page.clock.setSystemTime(`${NOW}-04:00`);
    return page;
  }

  try {
    const page = await newGuest();
    const { accountId } = await signedIn(page, server, { clientId });
    await seedRecords(server, accountId, [...seasonSoFar(), ...bareMap()]);
    if (!clientId) {
      await page.goto('/log');
      await page.getByTestId('load-row').first().waitFor();
      await page.getByRole('button', { name: 'Sync: up to date' }).waitFor();
    }
    await use({ page, newGuest, cameraFile });
  } finally {
    await browser.close();
    await server.close();
    fs.rmSync(cameraFile, { force: true });
  }
}

/** A picture of the screen once it has stopped changing, or has had every chance to. */
export async function stillOf(page: Page): Promise<Buffer> {
  let last = await page.screenshot();
  for (let looks = 0; looks < MOST_LOOKS; looks++) {
    await page.waitForTimeout(250);
    const next = await page.screenshot();
    if (next.equals(last)) break;
    last = next;
  }
  return last;
}

/** Waits for the map that is showing to be drawn over its terrain. */
export async function mapDrawn(page: Page): Promise<void> {
  await page.locator('.leaflet-tile-loaded').filter({ visible: true }).first().waitFor();
  await page.waitForFunction(() => !document.querySelector('.leaflet-tile:not(.leaflet-tile-loaded)'));
}
