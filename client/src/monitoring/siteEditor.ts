import { OWN_SITES_PATH, type Consent, type SensorPlace } from '@sugarhouse/core/monitoring/protocol';
import { useRuntime } from '../state/hooks';
import { OWN_SOURCE_ID, sourceKey } from './sourceIds';

/** Each resolves once the screens show the change, and rejects with a message fit to show. */
export interface SiteEditor {
  chooseMap(mapId: string | null): Promise<void>;
  placeSensor(sensorId: string, place: SensorPlace): Promise<void>;
  /** Null takes it back. */
  setConsent(consent: Consent | null): Promise<void>;
}

export function useSiteEditor(siteId: string): SiteEditor {
  const runtime = useRuntime();
  const { api, queryClient } = runtime;
  const site = `${OWN_SITES_PATH}/${siteId}`;
  const refresh = (): Promise<void> => queryClient.invalidateQueries({ queryKey: sourceKey(OWN_SOURCE_ID) });
  // The map or line may have been drawn a moment ago.
  const putAfterSync = (path: string, body: object): Promise<void> =>
    runtime
      .syncNow()
      .then(() => api.put(site + path, body))
      .then(refresh);
  return {
    chooseMap: (mapId) => putAfterSync('/map', { mapId }),
    placeSensor: (sensorId, place) => putAfterSync(`/sensors/${sensorId}/place`, place),
    setConsent: (consent) =>
      (consent ? api.put(`${site}/consent`, consent) : api.delete(`${site}/consent`)).then(refresh),
  };
}
