import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { WEB_DIR } from '@sugarhouse/backend/paths';
import { startStandIn, type StandIn } from '@sugarhouse/backend/testing/standIn';
import { PHONE } from './phone';

export { expect };

/** Notes any request to another host, whether it was sent or the page's policy stopped it, and any uncaught error. */
export function watchForFaults(context: BrowserContext, faults: string[]) {
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (/^(http|ws)s?:$/.test(protocol) && hostname !== '127.0.0.1')
      faults.push(`Outside request: ${request.url()}`);
  });
  context.on('console', (message) => {
    if (/Content Security Policy/.test(message.text())) faults.push(message.text());
  });
  context.on('weberror', (event) => faults.push(`Uncaught: ${event.error().stack}`));
}

interface Fixtures {
  /** The real server on its own empty database. Set `server.faults` to make it misbehave. */
  server: StandIn;
  /** Opens another device: a browser profile with nothing stored. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** The test fails unless this is empty at its end. */
  pageFaults: string[];
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const server = await startStandIn({ webDir: WEB_DIR });
    await use(server);
    await server.close();
  },
  baseURL: ({ server }, use) => use(server.url),
  pageFaults: [
    async ({ context }, use) => {
      const faults: string[] = [];
      watchForFaults(context, faults);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  newDevice: async ({ browser, server, pageFaults }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext({ ...PHONE, baseURL: server.url, ...options });
      contexts.push(context);
      watchForFaults(context, pageFaults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
