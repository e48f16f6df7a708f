import type { Library } from '@sugarhouse/core/knowledge/article';
import { BUNDLED_LIBRARY } from '@sugarhouse/core/knowledge/bundled.generated';
import { readLibrary } from '@sugarhouse/core/knowledge/library';
import type { ApiClient } from '../api/apiClient';
import type { DeviceStorage } from '../store/deviceStorage';

const KEY = 'knowledge/library';

/** The server's list as last fetched. It is only a copy, so one that cannot be read is fetched again. */
export const keptLibrary = (storage: DeviceStorage): Promise<Library | null> =>
  storage
    .read([KEY])
    .then(([text]) => readLibrary(JSON.parse(text ?? 'null')))
    .catch(() => null);

/** Downloads and keeps the server's list, unless it is the edition that the device has. Then it gives null. */
export async function refreshLibrary(
  api: ApiClient,
  storage: DeviceStorage,
  kept: Library | null,
): Promise<Library | null> {
  const reply = await api.get<unknown>(`/api/articles?have=${(kept ?? BUNDLED_LIBRARY).edition}`);
  const library = readLibrary(reply);
  // The reply is kept whole: a later version of the app may read what this one leaves out.
  if (library) await storage.write([[KEY, JSON.stringify(reply)]]).catch(() => undefined);
  return library;
}
