import { NavigationContext } from '@react-navigation/native';
import { layOutLabel } from '@sugarhouse/core/log/barrels/labelLayout';
import { aBarrel } from '@sugarhouse/core/log/fixtures/barrels';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { printAsync, printToFileAsync } from 'expo-print';
import { Linking, PixelRatio, Platform, StyleSheet } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { SaveImageButton } from '@/components/barrels/SaveImageButton';
import { DayChart } from '@/components/charts/DayChart';
import { skiaView } from '@/components/charts/skiaView';
import { QrScanner } from '@/components/scanner/QrScanner';
import { saveFile } from '@/services/files';
import { printHtml } from '@/services/print';

let mockIsCameraAllowed = true;
jest.mock('expo-camera', () => {
  const { useState, useCallback } = require('react');
  const { View } = require('react-native');
  return {
    CameraView: (props) => <View testID="camera" {...props} />,
    useCameraPermissions() {
      const [permission, setPermission] = useState(null);
      const read = useCallback(async () => setPermission({ granted: mockIsCameraAllowed }), []);
      return [permission, read, read];
    },
  };
});
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => undefined) }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///label.pdf' })),
  printAsync: jest.fn(async () => undefined),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'iVBORw==') }));
jest.mock('@/services/files', () => ({ saveFile: jest.fn(async () => undefined) }));

const SLOW = { timeout: 60_000 };
const label = layOutLabel(aBarrel(), { producerName: 'North Ridge Maple', address: '' }, 'us');

beforeEach(() => jest.clearAllMocks());

test('field case 12: a label goes to the printer as a PDF of 288 x 432 pt, and closing the dialog is no error', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await printHtml('<svg/>', { width: 288, height: 432 });
  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<svg/>', width: 288, height: 432 });
  expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///label.pdf' });
});

test('the image is captured from a copy that is 1200 pixels wide, and goes to the share sheet', async () => {
  render(<SaveImageButton label={label} />);
  fireEvent.press(screen.getByLabelText('Save image'));
  const code = screen.getByText('2026-001', { includeHiddenElements: true });
  expect(StyleSheet.flatten(code.props.style).width * PixelRatio.get()).toBe(1100);
  fireEvent(code, 'layout');
  await waitFor(() => expect(saveFile).toHaveBeenCalled(), SLOW);

  const { width, height } = captureRef.mock.lastCall[1];
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  expect([width * pixelsPerUnit, height * pixelsPerUnit]).toEqual([1200, 1800]);
  expect(saveFile).toHaveBeenCalledWith({
    name: 'Lot 2026-001.png',
    mimeType: 'image/png',
    content: Uint8Array.of(0x89, 0x50, 0x4e, 0x47),
  });
});

function renderScanner() {
  const onText = jest.fn();
  render(
    <NavigationContext value={{ isFocused: () => true, addListener: () => () => undefined }}>
      <QrScanner onText={onText} hint="Point at it" typedLabel="Code" />
    </NavigationContext>,
  );
  return onText;
}

test('the scanner reports every reading, ticks for each new one, and has a torch', async () => {
  mockIsCameraAllowed = true;
  const onText = renderScanner();
  const camera = await screen.findByTestId('camera', {}, SLOW);
  for (const data of ['a', 'a', 'b']) fireEvent(camera, 'barcodeScanned', { data });
  expect(onText.mock.calls.map(([text]) => text)).toEqual(['a', 'a', 'b']);
  expect(selectionAsync).toHaveBeenCalledTimes(2);
  fireEvent.press(await screen.findByLabelText('Turn the torch on'));
  expect(screen.getByTestId('camera').props.enableTorch).toBe(true);
});

test('a refused camera offers Settings and typing', async () => {
  mockIsCameraAllowed = false;
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const onText = renderScanner();
  fireEvent.press(await screen.findByLabelText('Open Settings', {}, SLOW));
  expect(openSettings).toHaveBeenCalled();
  fireEvent.changeText(screen.getByLabelText('Code'), ' 2026-014 ');
  fireEvent.press(screen.getByLabelText('Open'));
  expect(onText).toHaveBeenCalledWith('2026-014', 'typed');
});

test('a drag across a Skia chart chooses the day under the finger', () => {
  const DayBars = skiaView('DayBars');
  const onChoose = jest.fn();
  const days = ['2026-03-12', '2026-03-13', '2026-03-14'];
  render(
    <DayChart label="Sap" days={days} maxValue={900} chosen={2} onChoose={onChoose} testID="plot">
      {(plot) => <DayBars plot={plot} values={[900, 0, 300]} color="green" chosenColor="brown" />}
    </DayChart>,
  );
  const plot = screen.getByTestId('plot');
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(screen.UNSAFE_getByType(DayBars).props.plot.x(1)).toBe(150);
  fireEvent(plot, 'responderGrant', { nativeEvent: { pageX: 220, locationX: 150 } });
  fireEvent(plot, 'responderMove', { nativeEvent: { pageX: 0 } });
  expect(onChoose.mock.calls).toEqual([[1], [0]]);
});
