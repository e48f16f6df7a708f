import { TerrainDeviceContext } from '@sugarhouse/client/terrain/device';
import { RuntimeProvider } from '@sugarhouse/client/views/RuntimeProvider';
import { centerOf, padBounds } from '@sugarhouse/core/maps/geodesy';
import { HILLSIDE_BOUNDS } from '@sugarhouse/core/sample/hillside';
import { heightTileAt } from '@sugarhouse/core/terrain/heightTiles';
import { tileName } from '@sugarhouse/core/terrain/tiles';
import { render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { TerrainTiles } from '@/components/terrain/TerrainTiles';
import { runtime } from '@/services/runtime';
import { terrainDevice } from '@/services/terrainDevice';

jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return { UrlTile: (props) => <View testID="tiles" {...props} /> };
});

afterAll(() => runtime.queryClient.clear());

test('with no server, the sample’s tile becomes a PNG file where the map’s layer looks for it', async () => {
  const [lat, lon] = centerOf(HILLSIDE_BOUNDS);
  const viewport = { zoom: 17, bounds: padBounds({ south: lat, north: lat, west: lon, east: lon }, 1) };
  render(
    <RuntimeProvider runtime={runtime}>
      <TerrainDeviceContext value={terrainDevice}>
        <TerrainTiles map={{ terrain: 'sample' }} viewport={viewport} />
      </TerrainDeviceContext>
    </RuntimeProvider>,
  );
  const { urlTemplate } = screen.getByTestId('tiles').props;
  const file = new File(urlTemplate.replace('{z}/{x}/{y}', tileName(heightTileAt([lat, lon]))));
  await waitFor(() => expect(file.exists).toBe(true), { timeout: 40_000 });
  expect(String.fromCharCode(...(await file.bytes()).slice(1, 4))).toBe('PNG');

  await terrainDevice.cache.clear();
  expect(file.exists).toBe(false);
  screen.unmount();
});
