import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Barometer } from 'expo-sensors';
import { App } from '@/App';

jest.mock('expo-sensors', () => ({
  Barometer: { isAvailableAsync: jest.fn(), setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

const find = (text) => screen.findByText(text, {}, { timeout: 60_000 });
const report = (pressure) => act(() => Barometer.addListener.mock.lastCall[0]({ pressure, timestamp: 1 }));
const remove = jest.fn();

async function openDrawOff({ hasSensor }) {
  Barometer.isAvailableAsync.mockResolvedValue(hasSensor);
  Barometer.addListener.mockReset().mockReturnValue({ remove });
  render(<App />);
  fireEvent.press(await screen.findByLabelText('Calculators', {}, { timeout: 60_000 }));
  fireEvent.press(await find('Draw-off temperature'));
}

afterEach(() => jest.restoreAllMocks());

test('draw-off takes the barometer as station pressure, shows its age and drops a bad or old reading', async () => {
  await openDrawOff({ hasSensor: true });
  await find(/Waiting for the barometer/);

  report(917.7);
  await find('27.10 inHg');
  await find('214.1 °F');
  await find('Local pressure, read just now');
  expect(screen.queryByRole('radio', { name: 'Weather report' })).toBeNull();

  report(0);
  await find(/too old or out of range/);
  expect(screen.queryByText('214.1 °F')).toBeNull();

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 3 * 60 * 60_000);
  report(917.7);
  clock.mockRestore();
  await find('Local pressure, read 3 hours ago');
  expect(screen.queryByText('214.1 °F')).toBeNull();

  fireEvent.press(screen.getByText('By hand'));
  expect(remove).toHaveBeenCalled();
});

test('a phone with no barometer asks for the pressure', async () => {
  await openDrawOff({ hasSensor: false });
  fireEvent.press(await screen.findByRole('radio', { name: 'Local pressure' }, { timeout: 60_000 }));
  fireEvent.changeText(screen.getByLabelText('Air pressure'), '27.1');
  await find('214.1 °F');
  expect(Barometer.addListener).not.toHaveBeenCalled();
});
