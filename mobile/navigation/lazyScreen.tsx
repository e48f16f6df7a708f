import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { ScreenBoundary } from '@/components/ScreenBoundary';
import { LoadingState } from '@/components/ui/States';
import { colors } from '@/constants/theme';
import type { Route } from './routes';

/** A screen whose code loads when it is first opened. Unlike React.lazy, a failed load can be tried again. */
export function lazyScreen(load: Route['load']): ComponentType {
  let Loaded: ComponentType | undefined;

  function WhenLoaded(): ReactElement {
    const [outcome, setOutcome] = useState<{ error?: unknown }>();
    useEffect(() => {
      load().then(
        (screen) => {
          Loaded = screen.default;
          setOutcome({});
        },
        (error) => setOutcome({ error }),
      );
    }, []);

    if (outcome?.error) throw outcome.error;
    if (Loaded) return <Loaded />;
    return (
      <View style={{ flex: 1, justifyContent: 'center', backgroundColor: colors.page }}>
        <LoadingState />
      </View>
    );
  }

  return function LazyScreen() {
    return (
      <ScreenBoundary>
        <WhenLoaded />
      </ScreenBoundary>
    );
  };
}
