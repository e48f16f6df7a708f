import { recordsOf } from '@sugarhouse/core/maps/document';
import { wanderingWoods } from '@sugarhouse/core/sharing/testMaps';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { printAsync } from 'expo-print';
import { App } from '@/App';
import { runtime } from '@/services/runtime';
import { terrainDevice } from '@/services/terrainDevice';

const mockDrawn = new Set();
jest.mock(
  'react-native-qrcode-svg',
  () =>
    ({ value }) => (mockDrawn.add(value), null),
);
jest.mock('@/components/map/MapCanvas', () => ({ MapCanvas: () => null }));
jest.mock('expo-camera', () => {
  const { View } = require('react-native');
  const permission = [{ granted: true }, async () => undefined, async () => undefined];
  return {
    CameraView: (props) => <View testID="camera" {...props} />,
    useCameraPermissions: () => permission,
  };
});
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));

afterAll(() => runtime.queryClient.clear());

const SLOW = { timeout: 60_000 };
async function press(text) {
  const button = await screen.findByText(text, {}, SLOW);
  await act(async () => fireEvent.press(button));
}
const back = () => act(async () => fireEvent.press(screen.getAllByLabelText('Back').at(-1)));

test('a phone shows and prints a moving code, and its scanner reads those frames back into a map', async () => {
  await runtime.storeOf('guest').save(recordsOf(wanderingWoods(2)));
  render(<App />);
  await press('North woods');
  await press('Share QR');
  await waitFor(() => expect(mockDrawn.size).toBeGreaterThanOrEqual(4), SLOW);
  expect(useKeepAwake).toHaveBeenCalled();
  await press('Print a sheet');
  await waitFor(
    () => expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining('North woods') }),
    SLOW,
  );
  await back();
  await back();

  await press('Import via QR');
  const camera = await screen.findByTestId('camera', {}, SLOW);
  for (const data of ['https://shop.example', ...mockDrawn]) fireEvent(camera, 'barcodeScanned', { data });
  await screen.findByText(/^Read-only copy/, {}, SLOW);
  await screen.findByText('Duplicate', {}, SLOW);
  expect(notificationAsync).toHaveBeenLastCalledWith('success');
});

test('a phone removes one share’s terrain files, and keeps its own', async () => {
  const { cache } = terrainDevice;
  const keys = ['share/heights/1', 'own/heights/1'];
  for (const key of keys) await cache.write(key, 'stamp', Uint8Array.of(1));
  await cache.removeFolder('share');
  expect(await Promise.all(keys.map(cache.stampOf))).toEqual([null, 'stamp']);
});
