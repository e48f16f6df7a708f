import fs from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { run } from './run.mjs';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

function installedBrowser() {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => COMMANDS.map((name) => path.join(folder, name)));
  return [process.env.CHROMIUM_PATH, ...onPath, ...USUAL_PLACES, chromium.executablePath()].find(
    (file) => file && fs.existsSync(file),
  );
}

/** How to launch the Chromium or Chrome on this machine, installing one if there is none. */
export function browserLaunchOptions() {
  if (!installedBrowser()) {
    const canUseApt = process.getuid?.() === 0 && fs.existsSync('/etc/debian_version');
    run(
      canUseApt
        ? '(apt-get update -qq && apt-get install -y -qq chromium) || playwright install chromium'
        : 'playwright install chromium',
    );
  }
  return {
    executablePath: installedBrowser(),
    args: ['--disable-gpu', '--disable-quic', '--enable-unsafe-swiftshader'],
  };
}
