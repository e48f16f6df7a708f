import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { APP_CLIENT_ID } from '@sugarhouse/core/accounts/oauth';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { App } from '@/App';
import { reportCrash } from '@/services/crashReports';
import { runtime } from '@/services/runtime';

const mockFault = { part: null };
const mockBreakable = (name, part) => (props) => {
  if (mockFault.part === name) throw new TypeError('No rate for Ash Run\n    at ash@example.com:1:1');
  return part(props);
};
jest.mock('@/components/log/SaveBar', () => {
  const { SaveBar } = jest.requireActual('@/components/log/SaveBar');
  return { SaveBar: mockBreakable('SaveBar', SaveBar) };
});
jest.mock('@/app/more/MoreScreen', () => ({ __esModule: true, default: mockBreakable('More', () => null) }));
jest.mock('@/components/feedback/FeedbackSender', () => ({
  FeedbackSender: () => mockBreakable('FeedbackSender', () => null)(),
}));
jest.mock('@/navigation/RootNavigator', () => {
  const { RootNavigator } = jest.requireActual('@/navigation/RootNavigator');
  return { RootNavigator: () => mockBreakable('RootNavigator', RootNavigator)() };
});
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig: { extra: {} } } };
});
// Like the library, it takes over uncaught errors when it starts.
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => global.ErrorUtils.setGlobalHandler(() => undefined)),
  recordError: jest.fn(),
}));

const PATIENCE = { timeout: 60_000 };
const labelled = (label) => screen.findByLabelText(label, {}, PATIENCE);
const shown = (text) => screen.findByText(text, {}, PATIENCE);
const press = async (label) => fireEvent.press(await labelled(label));
const type = async (label, text) => fireEvent.changeText(await labelled(label), text);

beforeEach(async () => {
  mockFault.part = null;
  recordError.mockReset();
  // React prints each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const session = { accountId: 'a', email: 'ash@example.com', deviceId: 'd', lotLetter: '' };
  const tokens = { accessToken: 'a', refreshToken: 'r', session };
  await SecureStore.setItemAsync(`${APP_CLIENT_ID}.tokens`, JSON.stringify(tokens));
});

test('a crash in a form keeps what was typed, and Try again lets it be saved', async () => {
  render(<App />);
  await press('Log');
  await press('+ Load');
  await type('Gallons', '217');
  await type('Brix', '2.1');
  mockFault.part = 'SaveBar';
  await type('Brix', '2.15');

  await shown('This screen stopped working');
  await press('Try again');
  await shown('This screen stopped working');
  expect(screen.getByText('217')).toBeTruthy();

  mockFault.part = null;
  await press('Try again');
  // The keystroke that could not be drawn is dropped, since it may be the cause.
  expect((await labelled('Brix')).props.value).toBe('2.1');
  await press('Save');
  await shown('217 gal at 2.1 Brix');
  expect(await runtime.storeOf('a').all('load')).toMatchObject([{ gallons: 217, brix: 2.1 }]);

  await press('+ Load');
  expect((await labelled('Gallons')).props.value).toBe('');
});

test('a crash in one screen, or in the feedback queue, leaves the others as they were', async () => {
  mockFault.part = 'FeedbackSender';
  render(<App />);
  await press('Calculators');
  await type('Search calculators', 'hydro');
  mockFault.part = 'More';
  await press('More');
  await shown('This screen stopped working');
  await press('Calculators');
  expect((await labelled('Search calculators')).props.value).toBe('hydro');
});

test('a crash around the screens can be recovered from, and with no Firebase files nothing is reported', async () => {
  mockFault.part = 'RootNavigator';
  render(<App />);
  await shown('Sugarhouse stopped');
  mockFault.part = null;
  await press('Try again');
  await labelled('Calculators');
  expect(getCrashlytics).not.toHaveBeenCalled();
});

describe('with Firebase files', () => {
  beforeAll(() => void (Constants.expoConfig.extra.hasCrashReports = true));

  test('a report holds the kind of error and its stack, and none of its message', async () => {
    mockFault.part = 'More';
    render(<App />);
    await press('More');
    await waitFor(() => expect(recordError).toHaveBeenCalledTimes(1), PATIENCE);
    const [, { message, stack }] = recordError.mock.lastCall;
    expect(message).toBe('TypeError');
    expect(stack).toMatch(/^TypeError\n +at .*crash\.test\.tsx/);
    expect(stack).not.toMatch(/Ash Run|ash@/);
  });

  test('in a release build, an error in a tap is reported and closes nothing', async () => {
    const closeApp = jest.fn();
    global.ErrorUtils.setGlobalHandler(closeApp);
    render(<App />);
    await press('Log');
    await press('+ Load');
    await type('Gallons', '90');

    const development = jest.replaceProperty(global, '__DEV__', false);
    const handler = global.ErrorUtils.getGlobalHandler();
    handler('Ash Run', true);
    development.restore();
    await shown('That did not work. Try again.');
    expect(closeApp).not.toHaveBeenCalled();
    expect(recordError.mock.calls).toMatchObject([[undefined, { message: 'Error' }]]);
    expect((await labelled('Gallons')).props.value).toBe('90');
  });

  test('a failure of Crashlytics itself is silent', async () => {
    recordError.mockImplementation(() => {
      throw new Error('No Firebase app');
    });
    await act(async () => reportCrash(new Error()));
    expect(recordError).toHaveBeenCalledTimes(1);
  });
});
