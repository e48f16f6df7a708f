import { CALCULATORS } from '@sugarhouse/core/calculators/catalog';
import { CITATIONS } from '@sugarhouse/core/calculators/citations';
import { runCalculator } from '@sugarhouse/core/calculators/run';
import { signedIn } from './support/account';
import { expectAccessible, field, goOffline, openTab, press, shown } from './support/app';
import { expect, test } from './support/test';

const open = (page, title) =>
  page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .first()
    .click();
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const result = (page) => page.getByTestId('result');

async function openListOffline(page) {
  await page.goto('/');
  await goOffline(page);
  await openTab(page, 'Calculators');
}

test('acceptance 1: offline on a fresh install, 2.5 Brix at 66.9 gives 35.24 : 1 with a page citation', async ({
  page,
}) => {
  await openListOffline(page);
  await open(page, 'Sap to syrup');
  await field(page, 'Sap sugar').fill('2.5');
  await choose(page, '66.9 Brix');
  await expect(result(page)).toContainText('35.24 : 1');
  await expect(page.getByTestId('citation')).toContainText('p. 13');
  await expect(page.getByTestId('citation')).toBeInViewport();
  await expectAccessible(page);
});

test('a guest with no signal gets a result and a citation from all twenty', async ({ page }) => {
  await openListOffline(page);
  for (const calculator of CALCULATORS) {
    await open(page, calculator.title);
    await press(page, 'Try an example');
    const { headline, advice } = runCalculator(calculator, calculator.example).result!;
    await expect(result(page)).toContainText(headline.text);
    await expect(result(page)).toContainText(advice);
    await expect(page.getByTestId('citation')).toContainText(CITATIONS[calculator.id].source);
    if (['blending', 'mainlineSize', 'tankVolume'].includes(calculator.id)) await expectAccessible(page);
    await press(page, 'Back');
  }
});

test('field case 13: concentrate shows the sugar balance too, and 66 Brix is refused as sap', async ({
  page,
}) => {
  await page.goto('/calculators/sapToSyrup');
  await field(page, 'Sap sugar').fill('12');
  await field(page, 'Sap volume').fill('100');
  await expect(result(page)).toContainText(/7\.25 : 1.*Corrected for concentrate.*6\.95 : 1/);
  await expect(page.getByTestId('details')).toContainText(/13\.8 gal.*corrected for concentrate.*14\.4 gal/);

  await field(page, 'Sap sugar').fill('66');
  await expect(page.getByRole('alert')).toHaveText('Enter 0.5 to 35 Brix.');
  await expect(result(page)).not.toContainText(/\d/);
});

test('field case 14: a weather report of 30.10 inHg at 1,500 ft boils water at 209.5 °F', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/calculators/drawOff');
  await choose(page, 'Weather report');
  await field(page, 'Air pressure').fill('30.10');
  await expect(result(page)).toContainText('Elevation');
  await field(page, 'Elevation').fill('1,500');
  await expect(result(page)).toContainText(/216\.6 °F.*Water boils at.*209\.5 °F/);
  await press(page, 'Show the working');
  await expect(shown(page, /30\.1 inHg at sea level is 28\.5/)).toBeVisible();

  await page.clock.fastForward('05:00:00');
  await expect(shown(page, 'Entered 5 hours ago. Take a new reading.')).toBeVisible();
});

test('switching units converts what was typed, with no drift', async ({ page }) => {
  await page.goto('/calculators/sapToSyrup');
  await field(page, 'Sap sugar').fill('2,1');
  await field(page, 'Sap volume').fill('200');
  for (let round = 0; round < 2; round += 1) {
    await choose(page, 'Metric');
    await expect(field(page, 'Sap volume')).toHaveValue('757.1');
    await expect(result(page)).toContainText('18.3 L');
    await choose(page, 'US');
    await expect(field(page, 'Sap volume')).toHaveValue('200');
  }
  await expect(field(page, 'Sap sugar')).toHaveValue('2,1');
});

test('search finds a calculator, and its star, inputs and benchmark are remembered', async ({ page }) => {
  await page.goto('/calculators');
  await field(page, 'Search calculators').fill('zebra');
  await expect(shown(page, 'No calculator matches')).toBeVisible();
  await field(page, 'Search calculators').fill('fouling');
  await expectAccessible(page);
  await press(page, 'Add Membrane health to favorites');
  await open(page, 'Membrane health');
  await field(page, 'Benchmark flow').fill('11');
  await field(page, 'Permeate flow today').fill('9');
  await press(page, 'Clear');
  await expect(field(page, 'Permeate flow today')).toHaveValue('');
  await expect(field(page, 'Benchmark flow')).toHaveValue('11');
  await press(page, 'Undo');
  await press(page, 'Back');

  await page.reload();
  await page.getByTestId('Favorites').getByText('Membrane health').click();
  await expect(field(page, 'Permeate flow today')).toHaveValue('9');
  await expect(field(page, 'Benchmark flow')).toHaveValue('11');
});

test('sap value hands its rate to a supplier, and asks a guest to sign in first', async ({
  page,
  server,
}) => {
  await page.goto('/calculators/sapValue');
  await field(page, 'Sap sugar').fill('2');
  await field(page, 'Bulk syrup price').fill('2.50');
  await press(page, 'Use as a supplier’s rate');
  await expect(shown(page, 'Sign in to keep your log')).toBeVisible();

  await signedIn(page, server);
  await page.goto('/calculators/sapValue');
  await press(page, 'Use as a supplier’s rate');
  await expect(shown(page, '$0.158 per gal per Brix')).toBeVisible();
  await press(page, 'New supplier');
  await expect(field(page, 'Rate')).toHaveValue(/^0\.1580?$/);
  await expect(page.getByRole('radio', { name: 'By volume × Brix' })).toBeChecked();
});
