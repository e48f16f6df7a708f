import { listFeedback } from '@sugarhouse/backend/feedback/list';
import sharp from 'sharp';
import { signedIn } from './support/account';
import { expectAccessible, field, goOffline, goOnline, openTab, press, shown } from './support/app';
import { expect, test } from './support/test';

const message = (page) => field(page, 'What should change?');

async function attach(page, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Add a screenshot')]);
  await chooser.setFiles({ name: 'screen.png', mimeType: 'image/png', buffer });
}

test('a guest’s feedback written offline arrives once, with its screenshot, after a reload and reconnect', async ({
  page,
  server,
}) => {
  await page.goto('/feedback');
  await goOffline(page);
  await press(page, 'Send');
  await expect(shown(page, 'Write what you would like changed.')).toBeVisible();
  await message(page).fill('Let me log a load by the tote.');

  await press(page, 'Back');
  await openTab(page, 'More');
  const screenshot = await page.screenshot();
  await press(page, /^Feedback/);
  await expect(message(page)).toHaveValue('Let me log a load by the tote.');

  await attach(page, Buffer.from('not a picture'));
  await expect(shown(page, 'Choose a PNG, JPEG or WebP picture.')).toBeVisible();
  await attach(page, screenshot);
  await expect(page.getByRole('button', { name: 'Remove screenshot' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send' }).dblclick();
  await expect(shown(page, 'Waiting to send')).toBeVisible();

  await page.reload();
  await expect(shown(page, 'Screenshot waiting')).toBeVisible();
  await expect(message(page)).toHaveValue('');
  expect(await listFeedback(server, 10)).toEqual([]);

  // The first try is stored, but its reply is lost.
  server.faults.loseReply = true;
  await goOnline(page);
  await expect.poll(() => listFeedback(server, 10)).toHaveLength(1);
  await expect(shown(page, 'Sugarhouse keeps trying.')).toBeVisible();
  server.faults.loseReply = false;
  await press(page, 'Try now');
  await expect(shown(page, 'Screenshot sent')).toBeVisible();
  await expectAccessible(page);

  const arrived = await listFeedback(server, 10);
  expect(arrived).toMatchObject([{ email: null, text: 'Let me log a load by the tote.' }]);
  expect(await sharp(arrived[0].screenshot).metadata()).toMatchObject(page.viewportSize());
});

test('an account’s feedback is retried from any screen, under its name even once its token has expired', async ({
  page,
  server,
}) => {
  const { email } = await signedIn(page, server);
  await page.goto('/feedback');
  await message(page).fill('Show litres on the label.');
  server.faults.status = 503;
  await press(page, 'Send');
  await expect(shown(page, 'Sugarhouse keeps trying.')).toBeVisible();
  await press(page, 'Back');
  await server.db.updateTable('tokens').set({ accessExpiresAt: 0 }).execute();
  server.faults.status = undefined;
  await expect.poll(() => listFeedback(server, 10), { timeout: 90_000 }).toMatchObject([{ email }]);
});
