import { localPlane } from '@sugarhouse/core/maps/geodesy';
import { heightTileAt } from '@sugarhouse/core/terrain/heightTiles';
import { tileName } from '@sugarhouse/core/terrain/tiles';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import * as Location from 'expo-location';
import { App } from '@/App';
import { runtime } from '@/services/runtime';

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const part = (testID) => (props) => <View testID={testID} {...props} />;
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates: jest.fn(), animateCamera: jest.fn() }));
    return <View {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    PROVIDER_GOOGLE: 'google',
    Marker: part('marker'),
    Polyline: part('polyline'),
    Polygon: part('polygon'),
    UrlTile: part('tiles'),
  };
});
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

// A cached query keeps a timer, which would hold Jest open for minutes.
afterAll(() => runtime.queryClient.clear());

const SLOW = { timeout: 60_000 };
const plane = localPlane([44.5, -72.8]);
async function press(label) {
  const button = await screen.findByLabelText(label, {}, SLOW);
  await act(async () => fireEvent.press(button));
}
const expectFigure = (label, text) =>
  waitFor(() => expect(screen.getByTestId(`figure-${label}`)).toHaveTextContent(label + text), SLOW);

function coordinate(x, y) {
  const [latitude, longitude] = plane.toLatLon([x, y]);
  return { latitude, longitude };
}

async function openNewMap() {
  render(<App />);
  await press('New map');
  await press('Start map');
  const map = await screen.findByTestId('map-surface', {}, SLOW);
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  fireEvent(map, 'mapReady');
  fireEvent(map, 'regionChangeComplete', {
    ...coordinate(0, 0),
    latitudeDelta: 0.004,
    longitudeDelta: 0.004,
  });
  return map;
}

test('a line is drawn and reshaped on Google Maps', async () => {
  const map = await openNewMap();
  expect(map.props.provider).toBe('google');
  await press('Draw line');
  await screen.findByLabelText('Finish');
  for (const y of [0, 100])
    await act(async () => fireEvent(map, 'press', { nativeEvent: { coordinate: coordinate(0, y) } }));
  await press('Finish');
  const end = await screen.findByLabelText('Point 2', {}, SLOW);
  await expectFigure('Length', '328 ft');
  expect(screen.getAllByTestId('polyline').at(-1).props.coordinates).toEqual([
    coordinate(0, 0),
    coordinate(0, 100),
  ]);

  fireEvent(end, 'dragStart');
  fireEvent(end, 'drag', { nativeEvent: { coordinate: coordinate(0, 130) } });
  expect(screen.getByLabelText('Point 2').props.coordinate).toEqual(coordinate(0, 100));
  fireEvent(end, 'dragEnd', { nativeEvent: { coordinate: coordinate(0, 150) } });
  await expectFigure('Length', '492 ft');
});

test('a walk keeps the screen awake, skips a remembered fix and ends its watch', async () => {
  const remove = jest.fn();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.watchPositionAsync.mockResolvedValue({ remove });
  await openNewMap();
  await press('Walk line');
  await waitFor(() => expect(Location.watchPositionAsync).toHaveBeenCalled(), SLOW);
  expect(useKeepAwake).toHaveBeenCalled();

  const report = Location.watchPositionAsync.mock.lastCall[1];
  const coords = { accuracy: 5, altitude: 0, altitudeAccuracy: -1 };
  for (const [y, ageMs] of [
    [-90, 600_000],
    [0, 0],
    [10, 0],
  ]) {
    await act(async () =>
      report({ coords: { ...coords, ...coordinate(0, y) }, timestamp: Date.now() - ageMs }),
    );
  }
  await press('Stop');
  await screen.findByTestId('line-sheet', {}, SLOW);
  await expectFigure('Length', '33 ft');
  await expectFigure('Drop', 'no elevation');
  expect(remove).toHaveBeenCalled();
});

test.each([
  ['refused', false, /^Location is not allowed/],
  ['turned off', true, /location is turned off/],
])('with location %s, the tools stay', async (_, granted, message) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.watchPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  await openNewMap();
  await press('Walk line');
  await screen.findByText(message, {}, SLOW);
  expect(await screen.findByLabelText('Draw line', {}, SLOW)).toBeTruthy();
});

test('the app keeps the server’s terrain as files, where the map’s layer reads them', async () => {
  const coverage = [{ id: 'lidar', bounds: { south: 44, west: -73, north: 45, east: -72 } }];
  fetch.mockImplementation(async (url) =>
    String(url).endsWith('/coverage')
      ? new Response(JSON.stringify(coverage))
      : new Response(Uint8Array.of(1, 2, 3)),
  );
  runtime.queryClient.clear();
  await openNewMap();
  const urlTemplate = await waitFor(() => screen.getByTestId('tiles').props.urlTemplate, SLOW);
  const file = new File(urlTemplate.replace('{z}/{x}/{y}', tileName(heightTileAt([44.5, -72.8]))));
  await waitFor(() => expect(file.exists).toBe(true), SLOW);
  expect([...(await file.bytes())]).toEqual([1, 2, 3]);
});
