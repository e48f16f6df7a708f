import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { player, useVideoPlayer } from 'expo-video';
import { Linking } from 'react-native';
import { App } from '@/App';

jest.mock('expo-video', () => {
  const player = { status: 'readyToPlay', play: jest.fn(), addListener: jest.fn(() => ({ remove() {} })) };
  const useVideoPlayer = jest.fn((_source, setUp) => (setUp(player), player));
  return { player, useVideoPlayer, VideoView: require('react-native').View };
});
jest.mock('@/assets/videos/log-a-load.mp4', () => 'the bundled file');
jest.mock('expo-sensors', () => ({}));

const SLOW = { timeout: 60_000 };

async function openKnowledge() {
  render(<App />);
  fireEvent.press(await screen.findByLabelText('More', {}, SLOW));
  fireEvent.press(await screen.findByText('Knowledge', {}, SLOW));
  return screen.findByLabelText('Search answers', {}, SLOW);
}

test('with no signal, an answer is found, read and followed to its source and its calculator', async () => {
  fireEvent.changeText(await openKnowledge(), 'tree diamter');
  fireEvent.press(screen.getByText('How many taps can I put in one tree?'));
  expect(await screen.findByText('From 25 in', {}, SLOW)).toBeTruthy();

  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await act(async () => fireEvent.press(screen.getByText('u.osu.edu')));
  expect(openURL).toHaveBeenCalledWith('https://u.osu.edu/ohiomaple/2013/01/23/tapping-basics');

  fireEvent.press(screen.getByText('Calculator: Taps per tree'));
  expect(await screen.findByLabelText('Diameter', {}, SLOW)).toBeTruthy();
});

test('a video plays from the app’s own file, and its steps remain if it fails', async () => {
  await openKnowledge();
  fireEvent.press(screen.getByText('Log a load'));
  fireEvent.press(await screen.findByLabelText('Play video', {}, SLOW));
  expect(useVideoPlayer.mock.lastCall[0]).toBe('the bundled file');
  expect(player.play).toHaveBeenCalledTimes(1);
  expect(player.audioMixingMode).toBe('mixWithOthers');

  act(() => player.addListener.mock.lastCall[1]({ status: 'error' }));
  expect(screen.getByText(/The video cannot be played/)).toBeTruthy();
  expect(screen.getByText('Choose who brought the sap.')).toBeTruthy();
});
