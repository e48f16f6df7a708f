import { testRaster } from '@sugarhouse/backend/terrain/testRaster';
import { newLine, newMap } from '@sugarhouse/core/maps/makers';
import { seedRecords, signedIn } from './support/account';
import { expectAccessible, goOffline, press, shown } from './support/app';
import { expect, test } from './support/test';

const center: [number, number] = [44.5, -72.8];
const tiles = (page) => page.locator('canvas[data-terrain=shown]');

async function choose(page, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a GeoTIFF');
  await (await chooser).setFiles({ name, mimeType: 'image/tiff', buffer });
}

test('a producer uploads terrain and saves it, and is told when it is not on the device', async ({
  page,
  server,
}) => {
  const { accountId } = await signedIn(page, server);
  await seedRecords(server, accountId, [
    newMap({ id: 'woods', name: 'Woods' }),
    newLine({
      id: 'line',
      mapId: 'woods',
      points: [
        [...center, null],
        [44.5005, -72.8, null],
      ],
    }),
  ]);
  await page.goto('/maps/woods');
  await press(page, 'Add terrain');
  await expectAccessible(page);
  await choose(page, 'notes.tif', Buffer.from('notes'));
  await expect(shown(page, 'notes.tif is not a GeoTIFF.')).toBeVisible();
  await choose(
    page,
    'hill.tif',
    testRaster({ center, cells: 100, valueAt: (lat) => 400 + (lat - 44.5) * 9000 }),
  );
  await press(page, 'Save this area');
  await expect(shown(page, 'Terrain for this map is saved on this device.')).toBeVisible({ timeout: 90_000 });
  await expectAccessible(page);

  await goOffline(page);
  await page.reload();
  await expect(tiles(page).first()).toBeVisible();
  await expect(page.getByText('Terrain unavailable offline.')).toHaveCount(0);

  await page.goto('/place?lat=45.5&lon=-72');
  await expect(shown(page, 'Terrain unavailable offline.')).toBeVisible();
});
