import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { colors } from '@sugarhouse/client/theme/tokens';
import { escape } from 'html-escaper';
import sharp from 'sharp';
import type { Film, Shot } from './film';

export const FILMED_SCREEN = { width: 390, height: 690 };

// Within 720p, the most that every Android phone must decode.
const [WIDTH, HEIGHT] = [640, 1280];
const SCALE = WIDTH / FILMED_SCREEN.width;
const SCREEN_HEIGHT = Math.round(FILMED_SCREEN.height * SCALE);
/** Captions stand above the screen, clear of a player's controls. */
const CAPTION_HEIGHT = HEIGHT - SCREEN_HEIGHT;
const MARGIN = 28;
const FONT = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf',
);

const lettering = (text: string, size: number, color: string): Promise<Buffer> =>
  sharp({
    text: {
      text: `<span foreground="${color}" line_height="0.88">${escape(text)}</span>`,
      font: `DM Sans Semi-Bold ${size}`,
      fontfile: FONT,
      width: WIDTH - 2 * MARGIN,
      rgba: true,
    },
  })
    .png()
    .toBuffer();

async function backdropOf(captions: readonly string[], step: number): Promise<Buffer> {
  const count = `Step ${step} of ${captions.length}  ·  Simulated data`;
  return sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: colors.overlay } })
    .composite([
      { input: await lettering(count, 22, colors.accent), left: MARGIN, top: 20 },
      { input: await lettering(captions[step - 1]!, 36, colors.onPrimary), left: MARGIN, top: 56 },
    ])
    .png()
    .toBuffer();
}

const fingertip = ({ x, y, radius }: NonNullable<Shot['touch']>): Buffer =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${SCREEN_HEIGHT}">
      <circle transform="scale(${SCALE})" cx="${x}" cy="${y}" r="${radius}"
        fill="#F59E0B" fill-opacity="0.55" stroke="#FFF" stroke-width="3"/>
    </svg>`,
  );

/** Writes a silent H.264 MP4 with the captions drawn in, and gives its length in seconds. */
export async function encodeVideo(
  { shots }: Film,
  captions: readonly string[],
  file: string,
): Promise<number> {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'sugarhouse-video-'));
  const backdrops = await Promise.all(captions.map((_, index) => backdropOf(captions, index + 1)));
  const list: string[] = [];
  for (const [index, { screen, step, seconds, touch }] of shots.entries()) {
    const layers = [
      await sharp(screen).resize(WIDTH, SCREEN_HEIGHT).toBuffer(),
      ...(touch ? [fingertip(touch)] : []),
    ];
    await sharp(backdrops[step - 1])
      .composite(layers.map((input) => ({ input, left: 0, top: CAPTION_HEIGHT })))
      .png({ compressionLevel: 1 })
      .toFile(path.join(folder, `${index}.png`));
    list.push(`file ${index}.png`, `duration ${seconds}`);
  }
  // ffmpeg gives the last entry no length, so it is listed twice.
  fs.writeFileSync(path.join(folder, 'list.txt'), [...list, list.at(-2)].join('\n'));
  const options = [
    '-y -loglevel error -f concat -i list.txt',
    '-vf fps=20,scale=out_color_matrix=bt709,format=yuv420p',
    '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
    '-c:v libx264 -profile:v main -level 3.1 -preset slow -tune stillimage -crf 27 -g 200',
    '-movflags +faststart -map_metadata -1',
  ];
  execFileSync('ffmpeg', [...options.join(' ').split(' '), file], { cwd: folder, stdio: 'inherit' });
  fs.rmSync(folder, { recursive: true });
  return shots.reduce((sum, { seconds }) => sum + seconds, 0);
}

export async function encodePoster(
  { screen, top }: NonNullable<Film['poster']>,
  file: string,
): Promise<void> {
  const width = 2 * FILMED_SCREEN.width;
  await sharp(screen)
    .extract({ left: 0, top: 2 * top, width, height: 720 })
    .resize(FILMED_SCREEN.width)
    .webp({ quality: 75 })
    .toFile(file);
}
