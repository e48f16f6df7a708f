import { APP_CLIENT_ID } from '@sugarhouse/core/accounts/oauth';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import * as MailComposer from 'expo-mail-composer';
import * as SecureStore from 'expo-secure-store';
import * as SMS from 'expo-sms';
import { App } from '@/App';
import { SendButtons } from '@/components/log/SendButtons';
import { currentOverlays } from '@/components/ui/overlays';
import { runtime } from '@/services/runtime';

jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ isAvailableAsync: jest.fn(), composeAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

// The query cache's timers would keep Jest waiting.
afterAll(() => runtime.queryClient.clear());

const receipt = { subject: 'Sap receipt', body: '200 gal x $0.50 = $100.00' };

function send(way, { to = { phone: '802 555 0100', email: 'ash@example.com' }, hasComposer = true } = {}) {
  jest.clearAllMocks();
  SMS.isAvailableAsync.mockResolvedValue(hasComposer);
  MailComposer.isAvailableAsync.mockResolvedValue(hasComposer);
  render(<SendButtons to={to} {...receipt} />);
  fireEvent.press(screen.getByLabelText(way));
}

test('a receipt opens in the message composer, addressed to the supplier', async () => {
  send('Text');
  await waitFor(() => expect(SMS.sendSMSAsync).toHaveBeenCalledWith(['802 555 0100'], receipt.body));
  expect(setStringAsync).not.toHaveBeenCalled();
});

test('a receipt opens in the mail composer, with no recipient if none is saved', async () => {
  send('Email', { to: { phone: '', email: '' } });
  await waitFor(() => expect(MailComposer.composeAsync).toHaveBeenCalledWith({ recipients: [], ...receipt }));
});

test.each(['Text', 'Email'])('with no composer, %s copies the receipt and says so', async (way) => {
  send(way, { hasComposer: false });
  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith(receipt.body));
  await waitFor(() => expect(currentOverlays().toast.message).toMatch(/copied/));
  expect(SMS.sendSMSAsync).not.toHaveBeenCalled();
  expect(MailComposer.composeAsync).not.toHaveBeenCalled();
});

test('with no signal, a phone makes a supplier from the picker and saves a valued load', async () => {
  const session = { accountId: 'a', email: 'a@example.com', deviceId: 'd', lotLetter: '' };
  await SecureStore.setItemAsync(
    `${APP_CLIENT_ID}.tokens`,
    JSON.stringify({ accessToken: 'a', refreshToken: 'r', session }),
  );
  const labelled = (label) => screen.findByLabelText(label, {}, { timeout: 60_000 });
  render(<App />);
  for (const label of ['Log', '+ Load', 'Supplier: Own woods', 'New supplier'])
    fireEvent.press(await labelled(label));
  fireEvent.changeText(await labelled('Name'), 'Ash Run');
  fireEvent.changeText(await labelled('Rate'), '0,5');
  fireEvent.press(await labelled('Save supplier'));
  await labelled('Supplier: Ash Run');

  fireEvent.changeText(await labelled('Gallons'), '200');
  expect(screen.getByText('$100.00')).toBeTruthy();
  fireEvent.changeText(await labelled('Brix'), '2.1');
  fireEvent.press(await labelled('Save'));
  await labelled('Send receipt to Ash Run');
  expect(screen.getByText('200 gal at 2.1 Brix')).toBeTruthy();
  await labelled('Sync: 2 pending');
});
