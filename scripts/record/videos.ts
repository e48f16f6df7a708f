// One scene for each video. `nextStep` moves to the next numbered step of the article that names the video.
import type { Locator, Page } from '@playwright/test';
import { SAMPLE_MAP_ID } from '@sugarhouse/core/sample/identity';
import sharp from 'sharp';
import { field, shown } from '../../e2e/support/app';
import { filmImages } from '../../e2e/support/qr';
import type { Film } from './film';
import { BARE_MAP_ID, mapDrawn, type Stage } from './stage';

const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true }).first();

async function logALoad(film: Film): Promise<void> {
  const { page } = film;
  await film.nextStep(2.4);
  await film.tap(button(page, '+ Load'));
  await field(page, 'Gallons').waitFor();

  await film.nextStep();
  await film.tap(button(page, /^Supplier/));
  await film.hold(1.2);
  await film.tap(page.getByRole('radio', { name: /Birch Hollow Farm/ }));
  await film.hold(0.8);

  await film.nextStep(1.4);
  await film.type(field(page, 'Gallons'), '240');
  await film.type(field(page, 'Brix'), '2.3');

  await film.nextStep(2.8);
  film.usePoster(0);
  await film.tap(button(page, 'Save'));
  await button(page, /^Send receipt/).waitFor();
  await film.hold(2);
  await button(page, 'Undo').waitFor({ state: 'hidden' });

  await film.nextStep();
  await film.tap(button(page, /^Send receipt/));
  await shown(page, /Sap receipt/).waitFor();
  await film.hold(4);
}

async function printALabel(film: Film): Promise<void> {
  const { page } = film;
  await film.nextStep(2.4);
  await film.tap(button(page, /^Barrels/));
  await page.getByTestId('barrel-row').first().waitFor();

  await film.nextStep();
  await film.tap(button(page, 'Pack a barrel'));
  await field(page, 'Tare (empty)').waitFor();

  await film.nextStep();
  await film.type(field(page, 'Tare (empty)'), '42');
  await film.type(field(page, 'Gross (full)'), '485');

  await film.nextStep(1);
  await film.scroll(260);
  await film.type(field(page, 'Density'), '67.1');
  await film.type(field(page, 'Color (optional)'), '62');
  await film.hold(1);

  await film.nextStep(1.4);
  await film.tap(button(page, 'Save barrel'));
  await page.getByTestId('label').waitFor();
  await film.hold(2.5);

  await film.nextStep(2.2);
  film.usePoster(90);
  await film.pointAt(button(page, 'Print label'));
  await film.hold(2);
}

async function drawALine(film: Film): Promise<void> {
  const { page } = film;
  await page.goto(`/maps/${BARE_MAP_ID}`);
  await mapDrawn(page);
  await film.nextStep(2.4);
  await film.tap(button(page, 'Draw line'));
  await button(page, 'Finish').waitFor();

  await film.nextStep();
  const pin = (await page.locator('.leaflet-marker-icon svg').first().boundingBox())!;
  const [x, y] = [pin.x + pin.width / 2, pin.y + pin.height / 2];
  for (const [east, north] of [
    [14, 235],
    [18, 155],
    [10, 75],
    [0, 0],
  ] as const) {
    await film.tapAt(x + east, y - north);
    await film.hold(0.6);
  }
  film.usePoster(130);

  await film.nextStep(1.4);
  await film.tap(button(page, 'Finish'));
  await shown(page, /\d %/).waitFor();
  await film.hold(3.5);
  await film.tap(button(page, 'Close sheet'));

  await film.nextStep();
  await film.tap(button(page, 'Materials'));
  await page.getByTestId('item-wire').waitFor();
  await film.hold(2);
  await film.scroll(360);
  await film.hold(2.5);

  await film.nextStep();
  await film.pointAt(button(page, 'Export CSV'));
  await film.hold(2);
}

async function shareAMap(film: Film, { page, newGuest, cameraFile }: Stage): Promise<void> {
  await page.goto(`/maps/${SAMPLE_MAP_ID}`);
  await mapDrawn(page);
  await film.nextStep(2.4);
  await film.tap(button(page, 'Share QR'));
  const shareCode = page.getByLabel('Share code').locator('svg');
  await shareCode.waitFor();

  await film.nextStep(3);
  const margin = { top: 140, bottom: 140, left: 140, right: 140, background: 'white' };
  const code = await sharp(await shareCode.screenshot())
    .extend(margin)
    .toBuffer();
  film.usePoster(110);
  await film.scroll(330);
  await film.hold(3);

  const guest = (film.page = await newGuest());
  await guest.goto('/maps');
  await button(guest, 'Import via QR').waitFor();
  await film.nextStep(2.4);
  // A sharp code is read before it can be pictured, so the camera first sees it out of focus.
  await filmImages(cameraFile, [await sharp(code).blur(9).toBuffer()]);
  await film.tap(button(guest, 'Import via QR'));
  await guest.waitForFunction(() => document.querySelector('video')?.currentTime);

  await film.nextStep(2.6);
  await filmImages(cameraFile, [code]);
  await guest.reload();
  await mapDrawn(guest);

  await film.nextStep(4);
}

export const SCENES: Record<string, (film: Film, stage: Stage) => Promise<void>> = {
  'log-a-load': logALoad,
  'print-a-label': printALabel,
  'draw-a-line': drawALine,
  'share-a-map': shareAMap,
};
