import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useSyncExternalStore, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { Dialog } from './Dialog';
import { changeOverlays, currentOverlays, subscribeToOverlays } from './overlays';
import { HEADER_HEIGHT } from './ScreenHeader';
import { Toast } from './Toast';

/** Joins a list while `isPresent`, and tells whether it is that list's last. */
function useIsLastOf(list: 'hosts' | 'screens', isPresent = true): boolean {
  const id = useId();
  useEffect(() => {
    if (!isPresent) return;
    changeOverlays({ [list]: [...currentOverlays()[list], id] });
    return () => changeOverlays({ [list]: currentOverlays()[list].filter((other) => other !== id) });
  }, [list, id, isPresent]);
  return useSyncExternalStore(subscribeToOverlays, () => currentOverlays()[list].at(-1) === id);
}

/** Draws the dialog while it is the topmost host, and the toast unless a screen does: over a sheet, or under a map's header. */
export function OverlayHost(): ReactElement | null {
  const { toast, question, hosts, screens } = useSyncExternalStore(subscribeToOverlays, currentOverlays);
  const { top } = useSafeAreaInsets();
  if (!useIsLastOf('hosts')) return null;
  const isSheet = hosts.length > 1;
  return (
    <>
      {toast && (isSheet || screens.length === 0) && (
        <Toast toast={toast} place={{ top: top + (isSheet ? space.sm : HEADER_HEIGHT) }} />
      )}
      {question && <Dialog question={question} />}
    </>
  );
}

/** The toast at the foot of a screen's content, clear of its header, main figure, footer and keyboard. */
export function ScreenToast(): ReactElement | null {
  const { toast, hosts } = useSyncExternalStore(subscribeToOverlays, currentOverlays);
  const isInView = useIsLastOf('screens', useIsFocused());
  return toast && isInView && hosts.length <= 1 ? <Toast toast={toast} place={{ bottom: space.sm }} /> : null;
}
