import fs from 'node:fs';
import { area, box, line, pin, woods } from '@sugarhouse/core/bom/testWoods';
import { recordsOf } from '@sugarhouse/core/maps/document';
import Papa from 'papaparse';
import { seedRecords, signedIn } from './support/account';
import { expectAccessible, field, goOffline, press, shown } from './support/app';
import { draw, startMap, tapMap } from './support/map';
import { expect, test } from './support/test';

const view = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function exportCsv(page) {
  const download = page.waitForEvent('download');
  await press(page, 'Export CSV');
  const text = fs.readFileSync(await (await download).path(), 'utf8');
  const { data } = Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true });
  return Object.fromEntries(data.map((row) => [row.Item, row]));
}

test('an offline guest draws, prices, fixes an undersized line and exports', async ({ page }) => {
  await page.goto('/maps');
  await goOffline(page);
  await startMap(page);
  await press(page, 'Materials');
  await expect(shown(page, '1. Pin the tank or pump house')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Open the map');

  await press(page, 'Pin');
  await tapMap(page, [150, 260]);
  await view(page, 'Tank');
  await press(page, 'Save');
  await draw(page, 'Draw line', [150, 100], [150, 260]);
  await press(page, 'Edit line');
  await field(page, 'Name').fill('Brook');
  await field(page, 'Taps on this line').fill('900');
  await press(page, 'Save');
  await press(page, 'Close sheet');
  await press(page, 'Materials');
  await expect(shown(page, '900 taps')).toBeVisible();
  await expectAccessible(page);

  await page.getByTestId('item-wire').click();
  await expect(page.getByRole('dialog').getByTestId('map-canvas')).toContainText('Brook');
  await field(page, 'Price per coil').fill('90.505');
  await expect(shown(page, /^Use whole cents/)).toBeVisible();
  await field(page, 'Price per coil').fill('90,50');
  await expectAccessible(page);
  await press(page, 'Save and next');
  await expect(field(page, 'Price per bag')).toHaveValue('');
  await press(page, 'Close');
  await expect(page.getByTestId('bom-total')).toContainText('Incomplete');

  await view(page, 'Check');
  await expect(page.getByTestId('finding-undersized')).toContainText('It carries 900 taps');
  await expectAccessible(page);
  await press(page, 'Use 1.25 in');
  await expect(page.getByTestId('finding-undersized')).toBeHidden();

  await page.reload();
  const rows = await exportCsv(page);
  const [pipe, wire] = [rows['Mainline pipe, 1.25 in'], rows['Support wire, 12.5 gauge']];
  expect(rows['Mainline pipe, 1 in']).toBeUndefined();
  expect(Number(pipe.Buy)).toBe(Math.ceil((Number(pipe['On the map']) * 1.05) / 300));
  expect(pipe).toMatchObject({ Cost: 'no price', Rule: expect.stringContaining('no elevation') });
  expect(wire.Cost).toBe((Number(wire.Buy) * 90.5).toFixed(2));
  expect(rows['Spouts, 5/16 in']).toMatchObject({ Needed: '945', Buy: '10' });
  expect(rows['Tank, 1,800 gal or more'].Buy).toBe('1');
  expect(rows.Total).toMatchObject({ Cost: wire.Cost, Rule: expect.stringContaining('Incomplete') });
});

test("a producer's numbers, stock and own items reach the order sheet and their other device", async ({
  page,
  server,
  newDevice,
}) => {
  const { accountId, email } = await signedIn(page, server);
  const drawn = woods([
    pin('Pump house', 'pumpHouse', [0, 0]),
    line('Trunk', [
      [0, 0, 0],
      [0, 900, 45],
    ]),
    area('Ten acres', box(-330, 100, 330, 760)),
  ]);
  await seedRecords(server, accountId, recordsOf(drawn));
  await page.goto('/maps/woods/materials');

  await page.getByTestId('item-pipe-1').click();
  await field(page, 'In one roll').fill('100');
  await field(page, 'On hand').fill('250');
  await field(page, 'Price per roll').fill('40');
  await expect(page.getByTestId('item-order')).toContainText('Buy 7 rolls of 100 ft$280.00');
  await press(page, 'Save');

  await press(page, 'Your numbers');
  await shown(page, 'Dropline length').click();
  await field(page, 'Your number').fill('2');
  await expect(shown(page, 'Enter 6 in to 120 in.')).toBeVisible();
  await field(page, 'Your number').fill('24');
  await press(page, 'Save');
  await expect(shown(page, 'Yours. The default is 36 in.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Back');

  await press(page, 'Add your own item');
  await press(page, 'Save');
  await expect(shown(page, 'Enter a name.')).toBeVisible();
  await field(page, 'Item').fill('Freight');
  await field(page, 'Price each').fill('75');
  await press(page, 'Save');
  await expect(page.getByTestId('bom-total')).toContainText('$355.00');
  await press(page, 'Print order sheet');
  const sheet = page.frameLocator('#print-frame').locator('body');
  await expect(sheet).toContainText('7 rolls of 100 ft');
  await expect(sheet).toContainText('Freight');

  await view(page, 'By line');
  await shown(page, /carries 600 taps to Pump house/).click();
  await expect(page.getByTestId('bom-line').first()).toContainText('Drop tubing, 5/16 in1,200 ft');
  await expectAccessible(page);

  const other = await newDevice();
  await signedIn(other, server, { email });
  await other.goto('/maps/woods/materials');
  await expect(other.getByTestId('bom-total')).toContainText('$355.00');
  await view(other, 'Re-order');
  await expect(other.getByTestId('item-drop-0_3125')).toContainText('400 ft + 40 ft allowance');
  await press(other, 'Your numbers');
  await view(other, 'Metric');
  await press(other, 'Reset all numbers');
  await press(other, 'Reset');
  await press(other, 'Back');
  await expect(other.getByTestId('item-drop-0_3125')).toContainText('182.9 m + 18.3 m allowance');
});
