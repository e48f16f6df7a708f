import { TerrainDeviceContext } from '@sugarhouse/client/terrain/device';
import { RuntimeProvider } from '@sugarhouse/client/views/RuntimeProvider';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppBoundary } from '@/components/crash/AppBoundary';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { ErrorState, LoadingState } from '@/components/ui/States';
import { colors, FONT_FILES } from '@/constants/theme';
import { RootNavigator } from '@/navigation/RootNavigator';
import { watchConnection } from '@/services/connectivity';
import { keepAppForOffline } from '@/services/offlineCopy';
import { runtime } from '@/services/runtime';
import { terrainDevice } from '@/services/terrainDevice';

export function App(): ReactElement {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [startup, setStartup] = useState<'starting' | 'ready' | Error>('starting');
  const start = useCallback(() => void runtime.start().then(() => setStartup('ready'), setStartup), []);

  useEffect(() => {
    start();
    keepAppForOffline();
    const stopWatching = watchConnection((isOnline) => runtime.setOnline(isOnline));
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && runtime.syncSoon(),
    );
    return () => {
      stopWatching();
      foreground?.remove();
      runtime.stop();
    };
  }, [start]);

  const isReady = startup === 'ready' && (hasFonts || fontError !== null);
  return (
    <SafeAreaProvider>
      <AppBoundary>
        <RuntimeProvider runtime={runtime}>
          <StatusBar style="dark" />
          {isReady ? (
            <TerrainDeviceContext value={terrainDevice}>
              <RootNavigator />
            </TerrainDeviceContext>
          ) : (
            <View style={styles.launch}>
              {typeof startup === 'string' ? (
                <LoadingState />
              ) : (
                <ErrorState
                  title="This device’s storage could not be opened"
                  message={startup.message}
                  onRetry={start}
                />
              )}
            </View>
          )}
          <OverlayHost />
        </RuntimeProvider>
      </AppBoundary>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  launch: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
