import { NavigationContainer } from '@react-navigation/native';
import { RecordStore } from '@sugarhouse/client/store/recordStore';
import { RuntimeProvider } from '@sugarhouse/client/views/RuntimeProvider';
import { priceRecord } from '@sugarhouse/core/bom/ownRecords';
import { line, pin, woods } from '@sugarhouse/core/bom/testWoods';
import { recordsOf } from '@sugarhouse/core/maps/document';
import { unsaved } from '@sugarhouse/core/maps/makers';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import BomScreen from '@/app/bom/BomScreen';
import { ReadOnlyStack } from '@/navigation/ReadOnlyStack';
import { runtime } from '@/services/runtime';

const mockFiles = new Map();
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (folder, name) {
    const uri = `${folder}/${name}`;
    return { uri, create() {}, write: (content) => mockFiles.set(uri, content) };
  },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('@/components/map/MapCanvas', () => ({ MapCanvas: () => null }));
jest.mock('@/navigation/hooks', () => ({
  ...jest.requireActual('@/navigation/hooks'),
  useParams: () => ({ mapId: 'woods' }),
}));

test("someone else's map is listed at the viewer's prices, shared as a file and printed, but not changed", async () => {
  const shared = woods([
    pin('Tank', 'tank', [0, 0]),
    line(
      'Brook',
      [
        [0, 0],
        [0, 900],
      ],
      { taps: 900 },
    ),
  ]);
  const store = await RecordStore.readOnly([...recordsOf(shared), unsaved(priceRecord('wire', 7700))]);
  await runtime.storeOf('guest').save([priceRecord('pipe-1', 20_000)]);
  render(
    <RuntimeProvider runtime={runtime}>
      <NavigationContainer>
        <ReadOnlyStack store={store} start={BomScreen} notice="Shared map" />
      </NavigationContainer>
    </RuntimeProvider>,
  );

  fireEvent.press(await screen.findByLabelText('Export CSV', {}, { timeout: 60_000 }));
  const uri = 'file:///cache/Home woods - bill of materials.csv';
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'text/csv' })),
  );
  expect(mockFiles.get(uri)).toMatch(/Total,+400\.00,/);

  fireEvent.press(screen.getByLabelText('Print order sheet'));
  await waitFor(() =>
    expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining('2 rolls of 500 ft') }),
  );

  fireEvent.press(screen.getByText('Check'));
  expect(await screen.findByText('Brook is too small')).toBeTruthy();
  expect(screen.queryByLabelText('Use 1.25 in')).toBeNull();
});
