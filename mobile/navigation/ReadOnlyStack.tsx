import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { currentSeasonYear, ViewedSeasonContext } from '@sugarhouse/client/state/useSeason';
import { ViewedStoreContext } from '@sugarhouse/client/store/hooks';
import type { RecordStore } from '@sugarhouse/client/store/recordStore';
import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import type { ParamList } from './routes';
import { READ_ONLY_SCREENS } from './screens';
import { ViewerNoticeContext } from './viewerNotice';

const Stack = createNativeStackNavigator<ParamList & { Start: undefined }>();

/** It edits the user's own tubing numbers, so it must not be called read-only. */
const OWN_SCREEN = 'BomNumbers';

interface Props {
  /** From `RecordStore.readOnly`. */
  store: RecordStore;
  start: ComponentType;
  /** Shown on every screen, so that no one takes this data for their own. */
  notice: string;
  /** Takes its place on the screens named. */
  noticeOn?: Partial<Record<keyof ParamList | 'Start', string>>;
  seasonYear?: number;
}

/** The real screens over someone else's records: the sample, or a shared map. */
export function ReadOnlyStack({ store, start, notice, noticeOn, seasonYear }: Props): ReactElement {
  const [year, chooseYear] = useState(seasonYear ?? currentSeasonYear);
  const season = useMemo(() => ({ year, chooseYear }), [year]);
  return (
    <ViewedStoreContext value={store}>
      <ViewedSeasonContext value={season}>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) => (
            <ViewerNoticeContext
              value={route.name === OWN_SCREEN ? null : (noticeOn?.[route.name] ?? notice)}
            >
              {children}
            </ViewerNoticeContext>
          )}
        >
          <Stack.Screen name="Start" component={start} />
          {READ_ONLY_SCREENS.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </ViewedSeasonContext>
    </ViewedStoreContext>
  );
}
