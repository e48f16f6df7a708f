// Records the how-to videos, or the README's screenshots, from the built app. Videos need ffmpeg.
//   tsx scripts/record/main.ts videos|screenshots [name…]
import fs from 'node:fs';
import path from 'node:path';
import { PACKAGE_ROOT } from '@sugarhouse/backend/paths';
import { BUNDLED_LIBRARY } from '@sugarhouse/core/knowledge/bundled.generated';
import sharp from 'sharp';
import { encodePoster, encodeVideo, FILMED_SCREEN } from './encode';
import { Film } from './film';
import { SCREENSHOTS } from './screenshots';
import { onStage, stillOf } from './stage';
import { SCENES } from './videos';

const VIDEOS = path.join(PACKAGE_ROOT, 'mobile/assets/videos');
const SECONDS = path.join(VIDEOS, 'seconds.generated.json');
const IMAGES = path.join(PACKAGE_ROOT, 'docs/images');

const [job, ...names] = process.argv.slice(2);

function chosenOf<Item>(items: Record<string, Item>): [string, Item][] {
  const unknown = names.find((name) => !(name in items));
  if (unknown) throw new Error(`Choose from ${Object.keys(items).join(', ')}, not ${unknown}.`);
  return Object.entries(items).filter(([name]) => names.length === 0 || names.includes(name));
}

const report = (file: string): void =>
  console.log(`${path.relative(PACKAGE_ROOT, file)}: ${Math.round(fs.statSync(file).size / 1000)} kB`);

/** The article's numbered steps, so that captions and text cannot disagree. */
function captionsOf(video: string): string[] {
  const body = BUNDLED_LIBRARY.articles.find((article) => article.video === video)?.body ?? '';
  return (body.match(/(?<=^\d+\. ).+/gm) ?? []).map((step) => step.replaceAll('**', ''));
}

async function recordVideos(): Promise<void> {
  for (const [name, play] of chosenOf(SCENES))
    await onStage({ viewport: FILMED_SCREEN }, async (stage) => {
      const film = new Film(stage.page);
      await play(film, stage).catch(async (cause) => {
        const picture = path.join(PACKAGE_ROOT, `test-results/${name}.png`);
        await film.page.screenshot({ path: picture });
        throw new Error(`${name} stopped at step ${film.step}, as ${picture} shows.`, { cause });
      });
      const captions = captionsOf(name);
      if (captions.length !== film.step)
        throw new Error(`${name} has ${film.step} steps, and its article ${captions.length}.`);
      const file = path.join(VIDEOS, `${name}.mp4`);
      const seconds = Math.round(await encodeVideo(film, captions, file));
      await encodePoster(film.poster!, path.join(VIDEOS, `${name}.webp`));
      const lengths = { ...JSON.parse(fs.readFileSync(SECONDS, 'utf8')), [name]: seconds };
      fs.writeFileSync(SECONDS, `${JSON.stringify(lengths, null, 2)}\n`);
      report(file);
    });
}

async function takeScreenshots(): Promise<void> {
  for (const [name, { device = {}, width = 520, open }] of chosenOf(SCREENSHOTS))
    await onStage(device, async ({ page }) => {
      await open(page);
      const file = path.join(IMAGES, `${name}.webp`);
      await sharp(await stillOf(page))
        .resize(width)
        .webp({ quality: 80, smartSubsample: true })
        .toFile(file);
      report(file);
    });
}

if (job === 'videos') await recordVideos();
else if (job === 'screenshots') await takeScreenshots();
else throw new Error('Say what to record: videos or screenshots.');
