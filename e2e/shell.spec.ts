import { expectAccessible, goOffline, openTab, shown } from './support/app';
import { expect, test } from './support/test';

test('the web build can be installed, and reloads on a deep link with no signal', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('tab')).toHaveText([/Map/, /Log/, /Calculators/, /Monitor/, /More/]);
  const manifest = await (await page.request.get('/manifest.json')).json();
  expect(manifest).toMatchObject({
    display: 'standalone',
    icons: [{ sizes: '192x192' }, { sizes: '512x512' }],
  });

  await goOffline(page);
  await openTab(page, 'More');
  await page.reload();
  await expect(shown(page, 'Knowledge')).toBeVisible();
  await expect(shown(page, 'No signal')).toBeVisible();
  await expectAccessible(page);
});
