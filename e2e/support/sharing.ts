import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { browserLaunchOptions } from '../../scripts/browser.mjs';
import { field, press } from './app';
import { decodeQr, fakeCameraArgs } from './qr';
import { expect, test } from './test';

/** Gives this file's browsers a camera, and returns the path of the film that it shows. */
export function filmForCamera(name: string) {
  const film = path.join(os.tmpdir(), `sugarhouse-${name}-${process.pid}.y4m`);
  const launch = browserLaunchOptions();
  test.use({ launchOptions: { ...launch, args: [...launch.args, ...fakeCameraArgs(film)] } });
  test.afterAll(() => fs.rmSync(film, { force: true }));
  return film;
}

const shareCode = (page: Page) => page.getByRole('img', { name: 'Share code' }).filter({ visible: true });

/** The share code as the screen draws it. */
export async function photographCode(page: Page) {
  await expect(shareCode(page).locator('svg')).toBeVisible();
  return shareCode(page).screenshot();
}

/** The next `count` frames of a moving code. The page's clock must be installed, and is left paused. */
export async function photographFrames(page: Page, count: number) {
  await expect(shareCode(page).locator('svg')).toBeVisible();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  const photos: Buffer[] = [];
  while (photos.length < count) {
    const before = await page.getByTestId('frame-count').innerText();
    await expect(async () => {
      await page.clock.runFor(250);
      await expect(page.getByTestId('frame-count')).not.toHaveText(before, { timeout: 2000 });
    }).toPass();
    const photo = await shareCode(page).screenshot();
    expect(await decodeQr(photo)).toMatch(/^SUGARHOUSE:MAP1:/);
    photos.push(photo);
  }
  return photos;
}

export const refuseCamera = (page: Page) =>
  page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('Denied', 'NotAllowedError'));
  });

export async function typeCode(page: Page, text: string) {
  await field(page, 'Or type the share ID, or paste the link').fill(text);
  await press(page, 'Open');
}

export async function download(page: Page, button: RegExp) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return { name: file.suggestedFilename(), buffer: fs.readFileSync(await file.path()) };
}

export async function chooseFile(page: Page, button: string, file: { name: string; buffer: Buffer }) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
}

/** How many terrain tiles of shared maps the browser holds. */
export const sharedTileCount = (page: Page) =>
  page.evaluate(async () => {
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('sugarhouse-terrain'));
    const keys = await result(database.transaction('tiles').objectStore('tiles').getAllKeys());
    return keys.filter((key) => String(key).includes('shares')).length;
  });
