import { signedIn } from './support/account';
import { expectAccessible, expectSynced, field, press, shown } from './support/app';
import { draw, figure, plane, startMap } from './support/map';
import { expect, test } from './support/test';

/** A phone's GPS. Playwright's own setting has no altitude. */
async function gpsOf(page) {
  await page.context().grantPermissions(['geolocation']);
  const devTools = await page.context().newCDPSession(page);
  return (north, { accuracy = 4, ...rest } = {}) => {
    const [latitude, longitude] = plane.toLatLon([0, north]);
    return devTools.send('Emulation.setGeolocationOverride', { latitude, longitude, accuracy, ...rest });
  };
}

const expectPoints = (page, count) => expect(figure(page, 'Points')).toHaveText(`Points${count}`);

test('field case 15: ends marked by two phones whose altitudes differ make no grade', async ({
  page,
  server,
  newDevice,
}) => {
  async function pinHere(phone, name, north, altitude) {
    await (
      await gpsOf(phone)
    )(north, { altitude, altitudeAccuracy: 3 });
    await press(phone, 'Pin');
    await press(phone, 'Find my location');
    await press(phone, 'Pin where I stand');
    await field(phone, 'Name').fill(name);
    await press(phone, 'Save');
    await expect(phone.getByTestId('pin-sheet')).toContainText(name);
  }
  const { email } = await signedIn(page, server);
  await startMap(page);
  await pinHere(page, 'Top', 100, 333);
  await press(page, 'Back');
  await expectSynced(page);

  const other = await newDevice();
  await signedIn(other, server, { email });
  await other.goto('/maps');
  await other.getByTestId('map-row').getByText('North woods').click();
  await pinHere(other, 'Bottom', 0, 300);
  await press(other, 'Draw line');
  for (const name of ['Top', 'Bottom']) {
    const label = await other.locator('.map-label').getByText(name).boundingBox();
    await other.mouse.click(label.x + label.width / 2, label.y - 12);
  }
  await press(other, 'Finish');
  await expect(other.getByTestId('line-sheet')).toContainText('328 ft');
  await expect(figure(other, 'Grade')).toHaveText('Gradeno elevation');
});

test('field case 16: a walked line takes an altitude of 0 as missing, and drops a bad fix', async ({
  page,
}) => {
  const standAt = await gpsOf(page);
  await standAt(0, { altitude: 300, altitudeAccuracy: 2 });
  await startMap(page);
  await press(page, 'Walk line');
  await expect(page.getByTestId('gps-signal')).toHaveText('GPS ±13 ft');
  await expectPoints(page, 1);
  await standAt(-120, { accuracy: 80 });
  await expect(shown(page, 'GPS is too weak here. Points are skipped.')).toBeVisible();
  await expectAccessible(page);
  await standAt(50, { altitude: 0 });
  await expectPoints(page, 2);
  await standAt(100, { altitude: 297, altitudeAccuracy: 2 });
  await expectPoints(page, 3);
  await press(page, 'Stop');
  await expect(figure(page, 'Length')).toContainText('328 ft');
  await expect(figure(page, 'Grade')).toContainText('~3.0 %');
  await expect(shown(page, 'Rough: heights from GPS, ±7 ft.')).toBeVisible();
  await expect(page.getByTestId('line-sheet')).not.toContainText('uphill');
});

test('field case 17: a gap is shown, a killed walk resumes, and Stop keeps the last point', async ({
  page,
}) => {
  await page.clock.install();
  const standAt = await gpsOf(page);
  await standAt(0);
  await startMap(page);
  await press(page, 'Walk line');
  await expectPoints(page, 1);
  await standAt(20);
  await expectPoints(page, 2);
  await page.clock.fastForward('05:00');
  await expect(shown(page, /^No good fix for 5 min/)).toBeVisible();
  await standAt(150);
  await expect(figure(page, 'Gaps')).toHaveText('Gaps1');

  await page.reload();
  await expect(shown(page, 'Unfinished walk')).toBeVisible();
  await expectPoints(page, 3);
  await press(page, 'Resume');
  await expect(page.getByTestId('gps-signal')).toContainText('±');
  await standAt(170);
  await expectPoints(page, 4);
  await standAt(173);
  await expectPoints(page, 5);
  await press(page, 'Stop');
  await expect(page.getByTestId('line-sheet')).toContainText('568 ft');
  await expect(shown(page, /^GPS gap: there was no fix along one dashed stretch/)).toBeVisible();
});

test('refusing location leaves hand drawing', async ({ page }) => {
  await page.context().grantPermissions([]);
  await startMap(page);
  await press(page, 'Walk line');
  await expect(shown(page, /^Location is not allowed/)).toBeVisible();
  await draw(page, 'Draw line', [50, 100], [200, 150]);
});
