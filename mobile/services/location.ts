import { Accuracy, requestForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';
import { fixOf, type LocationListener } from './locationFix';

/** A phone may open a watch with where it was last seen. */
const STALE_MS = 30_000;

/** Asks for permission and reports every fix until the returned function is called. */
export function watchLocation({ onFix, onFailure }: LocationListener): () => void {
  let isStopped = false;
  let isFirst = true;
  const watching = requestForegroundPermissionsAsync().then(async ({ granted }) => {
    if (isStopped) return;
    if (!granted) return onFailure('refused');
    return watchPositionAsync(
      { accuracy: Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 },
      ({ coords, timestamp }) => {
        const isStale = isFirst && Date.now() - timestamp > STALE_MS;
        isFirst = false;
        if (!isStale && !isStopped) onFix(fixOf(coords));
      },
    );
  });
  const subscription = watching.catch(() => onFailure('unavailable'));
  return () => {
    isStopped = true;
    void subscription.then((watch) => watch?.remove());
  };
}
