import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { RecordStore } from '@sugarhouse/client/store/recordStore';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '@/App';
import { DateField } from '@/components/ui/DateField';
import { createStorage } from '@/services/storage';

test('the app opens with no signal, and its tabs work', async () => {
  render(<App />);
  for (const tab of ['Log', 'Calculators', 'Monitor', 'More'])
    fireEvent.press(await screen.findByLabelText(tab, {}, { timeout: 60_000 }));
  expect(await screen.findByText('Knowledge', {}, { timeout: 60_000 })).toBeTruthy();
});

test('records outlast the store on AsyncStorage, and a failed read is not taken for an empty one', async () => {
  const open = () =>
    new RecordStore({
      storage: createStorage(),
      owner: 'a',
      newId: () => String(Math.random()).slice(2),
      now: Date.now,
    });
  await open().save([{ kind: 'season', id: 'season-2026', year: 2026, tapCount: 900 }]);

  const reopened = open();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(reopened.all('season')).rejects.toThrow('could not be read');
  expect(await reopened.all('season')).toMatchObject([{ tapCount: 900 }]);
});

test('the date picker reports the wall clock', () => {
  const onChange = jest.fn();
  render(<DateField label="When" withTime value="2026-03-01T08:00:00" onChange={onChange} />);
  const chosen = new Date(2026, 2, 14, 23, 30);
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('When'), 'valueChange', {}, chosen);
  } else {
    fireEvent.press(screen.getByLabelText('When: Mar 1, 2026, 8:00 AM'));
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2026, 2, 14, 8));
    expect(DateTimePickerAndroid.open.mock.lastCall[0].mode).toBe('time');
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, chosen);
  }
  expect(onChange).toHaveBeenLastCalledWith('2026-03-14T23:30:00');
});
