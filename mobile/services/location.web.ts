import { fixOf, type LocationListener } from './locationFix';

/** expo-location's browser watch never asks for high accuracy and reports no refusal, so this calls the browser itself. */
export function watchLocation({ onFix, onFailure }: LocationListener): () => void {
  const watch = navigator.geolocation.watchPosition(
    ({ coords }) => onFix(fixOf(coords)),
    // Any other error is a lost signal, and the watch goes on.
    (error) => error.code === error.PERMISSION_DENIED && onFailure('refused'),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watch);
}
