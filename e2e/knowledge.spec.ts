import type { Page } from '@playwright/test';
import { findCalculator } from '@sugarhouse/core/calculators/catalog';
import { BUNDLED_LIBRARY } from '@sugarhouse/core/knowledge/bundled.generated';
import { signedIn } from './support/account';
import { expectAccessible, field, goOffline, openTab, press, shown } from './support/app';
import { choose, part } from './support/log';
import { expect, test } from './support/test';

const { articles } = BUNDLED_LIBRARY;
const rows = (page: Page) => part(page, 'article-row');
const search = (page: Page, text: string) => field(page, 'Search answers').fill(text);

test('an offline guest searches with a typo, reads the answer and opens its calculator', async ({ page }) => {
  await page.goto('/');
  await goOffline(page);
  await openTab(page, 'More');
  await press(page, /^Knowledge/);
  await expect(rows(page)).toHaveCount(articles.filter(({ video }) => !video).length);
  await expectAccessible(page);

  await search(page, 'xylophone');
  await expect(shown(page, 'No answer matches')).toBeVisible();
  await search(page, 'jnoes rule ratoi galon');
  await expectAccessible(page);
  await rows(page).filter({ hasText: 'How much sap makes a gallon of syrup?' }).click();

  await page.reload();
  await expect(part(page, 'article')).toContainText(/Divide 87 by.*What happened to the rule of 86\?/);
  await expect(part(page, 'worked-example')).toContainText(/500 gal.*35\.24 : 1/);
  await expect(part(page, 'sources').getByRole('link')).toContainText('Farming Magazine');
  await expectAccessible(page);

  await press(page, 'Calculator: Sap to syrup');
  await expect(field(page, 'Sap sugar')).toBeVisible();
  await choose(page, 'Metric');
  await press(page, 'Back');
  await expect(part(page, 'worked-example')).toContainText(/1,892\.7 L.*35\.24 : 1/);

  await page.goto('/knowledge/no-such-answer');
  await press(page, 'See all answers');
  await expect(field(page, 'Search answers')).toBeVisible();
});

test('every video plays to its end inside its article, with no signal', async ({ page }) => {
  await page.goto('/knowledge');
  await goOffline(page);
  const tiles = page.getByRole('button', { name: /second video$/ });
  await expect(tiles).toHaveCount(articles.filter(({ video }) => video).length);

  for (const tile of await tiles.all()) {
    const seconds = Number(/\d+/.exec(await tile.getAttribute('aria-label'))[0]);
    await tile.click();
    await expect(part(page, 'article')).toContainText(/Steps.*1\..*simulated/s);
    await press(page, 'Play video');
    const video = part(page, 'article').locator('video');
    const state = () =>
      video.evaluate((each: HTMLVideoElement) => ({
        hasPictures: each.getVideoPlaybackQuality().totalVideoFrames > 0 && each.currentTime > 0,
        canSeek: each.seekable.length > 0 && each.seekable.end(0) === each.duration,
      }));
    await expect.poll(state).toEqual({ hasPictures: true, canSeek: true });
    const duration = await video.evaluate(
      (each: HTMLVideoElement) => (each.currentTime = each.duration - 0.3),
    );
    expect(Math.abs(duration - seconds)).toBeLessThan(1.5);
    await expect(video).toHaveJSProperty('ended', true);
    await expectAccessible(page);
    await press(page, 'Back');
  }
});

const SCREEN_HEADINGS = {
  '/barrels': 'Barrels',
  '/log': 'Log',
  '/maps': 'Maps',
  '/monitor/sample/sample-site?guide=leak': 'Demo sugarbush',
  '/stats': 'Stats',
  '/tubing-numbers': 'Your numbers',
};

test('every article’s button opens a real calculator or screen', async ({ page, server }) => {
  await signedIn(page, server);
  await page.goto('/knowledge');
  const oneForEachLink = new Map(articles.map((article) => [article.link.path, article]));
  for (const [path, { title, link }] of oneForEachLink) {
    await search(page, title);
    await rows(page).first().click();
    await press(page, link.label);
    const name = findCalculator(path.replace('/calculators/', ''))?.title ?? SCREEN_HEADINGS[path];
    expect(name, path).toBeDefined();
    await expect(page.getByRole('heading', { name, exact: true }).first()).toBeVisible();
    await expect(page).toHaveURL(path);
    const isTab = await page.getByRole('tablist').isVisible();
    if (isTab) await page.goto('/knowledge');
    else await press(page, 'Back').then(() => press(page, 'Back'));
  }
});

test('articles from a newer server are kept for no signal, and stay text', async ({ page, context }) => {
  const [first] = articles;
  const added = {
    ...first,
    id: 'added',
    title: 'When do I pull my spouts?',
    body: '<img src="https://example.invalid/a.png"> <b>raw</b>\n\n![tracker](https://example.invalid/b.png) [out](https://example.invalid/) **bold**',
    sources: [{ name: 'Elsewhere', url: 'https://example.invalid/' }],
    link: { label: 'Open a later screen', path: '/a-later-screen' },
    video: 'a-later-video',
  };
  const corrected = { ...first, updated: '2099-01-01', answer: 'A corrected answer.' };
  await context.route('**/api/articles?*', (route) =>
    route.fulfill({ json: { edition: 'newer', articles: [corrected, added, { id: 'unreadable' }] } }),
  );
  await page.goto('/knowledge');
  await expect(shown(page, added.title)).toBeVisible();

  await context.unrouteAll();
  await goOffline(page);
  await page.reload();
  await search(page, 'corrected answer');
  await expect(rows(page).first()).toContainText(corrected.answer);
  await search(page, 'pull spuots');
  await rows(page).filter({ hasText: added.title }).click();
  const article = part(page, 'article');
  await expect(article).toContainText('<img src="https://example.invalid/a.png"> <b>raw</b>');
  await expect(article.getByText('bold', { exact: true })).toBeVisible();
  await expect(article.locator('img, video, a, [role=link]')).toHaveCount(0);
  await expect(article.getByText(added.link.label)).toHaveCount(0);
});
