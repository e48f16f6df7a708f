// Draws the app's icons from mobile/assets/mark.svg. Run it after changing that file.
import sharp from 'sharp';

const GREEN = '#0F4A2F';
const CLEAR = { r: 0, g: 0, b: 0, alpha: 0 };

async function draw(file, size, markShare, background) {
  const mark = await sharp('mobile/assets/mark.svg', { density: 900 })
    .resize(Math.round(size * markShare))
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(`mobile/${file}`);
}

await draw('assets/icon.png', 1024, 0.9, GREEN);
await draw('assets/mark.png', 1024, 0.6, CLEAR);
await draw('public/icon-192.png', 192, 0.9, GREEN);
await draw('public/icon-512.png', 512, 0.9, GREEN);
