import type { Page } from '@playwright/test';
import { localPlane } from '@sugarhouse/core/maps/geodesy';
import { field, press } from './app';
import { expect } from './test';

export const WOODS = [44.5, -72.8] as const;
export const plane = localPlane(WOODS);

export const figure = (page: Page, label: string) =>
  page.getByTestId(`figure-${label}`).filter({ visible: true });
export const scaleBar = (page: Page) => page.getByTestId('scale-bar').filter({ visible: true });

/** Starts a map at a place, and waits for its editor. */
export async function startMap(page: Page, name = 'North woods', [lat, lon]: readonly number[] = WOODS) {
  await page.goto(`/place?lat=${lat}&lon=${lon}`);
  await expect(scaleBar(page)).toBeVisible();
  await press(page, 'Start a map here');
  await field(page, 'Map name').fill(name);
  await press(page, 'Start map');
  await expect(page.getByTestId('map-editor').getByTestId('scale-bar')).toBeVisible();
}

const [eastM, northM] = plane.toXY([WOODS[0] + Math.cos((WOODS[0] * Math.PI) / 180), WOODS[1] + 1]);
/** Web maps take the earth for a sphere, so a pixel is a little less tall than it is wide. */
export const PIXEL_ASPECT = northM / eastM;

/** Read from the scale bar, as a user would. */
export async function metresPerPixel(page: Page) {
  const [count, unit] = (await scaleBar(page).locator('..').innerText()).replace(',', '').trim().split(' ');
  return (
    (Number(count) * { m: 1, km: 1000, ft: 0.3048, mi: 1609.344 }[unit]) /
    (await scaleBar(page).boundingBox()).width
  );
}

export async function zoomIn(page: Page, times = 1) {
  for (let done = 0; done < times; done++) {
    const before = await metresPerPixel(page);
    await press(page, 'Zoom in');
    await expect.poll(() => metresPerPixel(page)).toBeLessThan(before * 0.9);
  }
}

/** A spot on the page, in pixels from the map's top left corner. */
export async function onMap(page: Page, [x, y]: readonly number[]) {
  const box = await page.getByTestId('map-canvas').filter({ visible: true }).boundingBox();
  return [Math.round(box.x + x), Math.round(box.y + y)] as const;
}

export async function tapMap(page: Page, ...spots: (readonly number[])[]) {
  for (const spot of spots) await page.mouse.click(...(await onMap(page, spot)));
}

export async function draw(page: Page, tool: 'Draw line' | 'Area', ...spots: (readonly number[])[]) {
  await press(page, tool);
  await expect(page.getByRole('button', { name: 'Finish' })).toBeVisible();
  await tapMap(page, ...spots);
  await press(page, 'Finish');
  await expect(page.getByTestId(tool === 'Area' ? 'area-sheet' : 'line-sheet')).toBeVisible();
}

export async function openFeature(page: Page, name: string) {
  await press(page, 'List lines, pins and areas');
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
}
