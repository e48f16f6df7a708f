import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { App } from '@/App';
import { runtime } from '@/services/runtime';

jest.mock('react-native-maps', () => ({}));

// A cached query keeps a timer, which would hold Jest open for minutes.
afterAll(() => runtime.queryClient.clear());

const SLOW = { timeout: 20_000 };
const TRACK_WIDTH = 360;

test('the timeline follows a finger, a pinch and a screen reader', async () => {
  render(<App />);
  fireEvent.press(await screen.findByLabelText('Monitor', {}, SLOW));
  fireEvent.press(await screen.findByText('Every line is tight', {}, SLOW));
  const timeline = await screen.findByLabelText('Season timeline', {}, SLOW);
  await screen.findByText('Vacuum by line', {}, SLOW);
  fireEvent(timeline, 'layout', { nativeEvent: { layout: { width: TRACK_WIDTH } } });

  // The season's 60 days start on 18 February, so this is noon on 14 March.
  const x = (24.5 / 60) * TRACK_WIDTH;
  act(() => fireGestureHandler(getByGestureTestId('timeline-drag'), [{ x: 200 }, { x }, { x }, { x }]));
  expect(await screen.findByText('Likely leak on Hemlock', {}, SLOW)).toBeTruthy();
  expect(screen.getByText('Sat, Mar 14 · 12:00 PM')).toBeTruthy();

  act(() => fireGestureHandler(getByGestureTestId('timeline-pinch'), [{ scale: 1 }, { scale: 2 }]));
  fireEvent(timeline, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
  expect(timeline).toHaveAccessibilityValue({ text: 'Sat, Mar 14 · 11:00 AM. Likely leak on Hemlock' });
});
