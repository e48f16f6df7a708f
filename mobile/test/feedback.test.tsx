import AsyncStorage from '@react-native-async-storage/async-storage';
import { APP_CLIENT_ID } from '@sugarhouse/core/accounts/oauth';
import { fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { App } from '@/App';
import { terrainDevice } from '@/services/terrainDevice';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const PATIENCE = { timeout: 60_000 };
const JPEG = Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), Buffer.alloc(2e6, 0xab)]);
const labelled = (label) => screen.findByLabelText(label, {}, PATIENCE);
const shown = (text) => screen.findByText(text, {}, PATIENCE);
const press = async (label) => fireEventAsync.press(await labelled(label));
const type = async (label, text) => fireEvent.changeText(await labelled(label), text);

function cachedFile(...names) {
  const file = new File(Paths.cache, ...names);
  file.create({ intermediates: true });
  return file;
}

test('a phone queues feedback with a picked picture, and deleting the account erases it and the files', async () => {
  const session = { accountId: 'ash-id', email: 'ash@example.com', deviceId: 'd', lotLetter: '' };
  const tokens = { accessToken: 'a', refreshToken: 'r', session };
  await SecureStore.setItemAsync(`${APP_CLIENT_ID}.tokens`, JSON.stringify(tokens));
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a.heic', base64: JPEG.toString('base64') }],
  });
  render(<App />);
  await press('More');
  fireEvent.press(await shown('Feedback'));
  await type('What should change?', 'Count totes for me.');
  await press('Add a screenshot');
  await shown('Attached');

  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Send');
  await shown(/could not store the message/);
  await press('Send');
  await shown(/keeps trying/);

  const received = {};
  fetch.mockImplementation(async (url, { body }) => {
    const route = url.split('/').at(-1);
    if (!['feedback', 'screenshot', 'delete'].includes(route)) throw new TypeError('Network request failed');
    received[route] = body;
    return { ok: true, text: async () => '{}' };
  });
  fireEvent.press(await shown('Try now'));
  await shown('Screenshot sent');
  expect(JSON.parse(received.feedback)).toMatchObject({
    accountId: 'ash-id',
    text: 'Count totes for me.',
    app: expect.stringContaining(Platform.OS),
  });
  expect(JPEG.equals(Buffer.from(received.screenshot))).toBe(true);

  await terrainDevice.cache.write('woods/heights/1', 'heights lidar', new Uint8Array(4));
  const files = [
    cachedFile('data.zip'),
    cachedFile('ImagePicker', 'a.jpg'),
    cachedFile('ExponentAsset-1.ttf'),
  ];
  await press('Back');
  fireEvent.press(await shown('Account'));
  fireEvent.press(await shown('Delete account'));
  await type('Your password', 'first run of march');
  await press('Delete everything');
  await shown('Account deleted');
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('ash-id'))).toEqual([]);
  expect(await terrainDevice.cache.stampOf('woods/heights/1')).toBeNull();
  expect(files.map(({ exists }) => exists)).toEqual([false, false, true]);
});
