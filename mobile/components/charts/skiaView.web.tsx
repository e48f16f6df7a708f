import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import type { SkiaViews } from './skiaView';

/** Skia's modules use CanvasKit as they load, so it comes first. */
async function loadViews(): Promise<SkiaViews> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: () => '/canvaskit.wasm' });
  return import('./skiaEntry');
}

const Unavailable = (): ReactElement => (
  <Text variant="caption" center>
    The chart could not be loaded. Reload the page when you have a signal.
  </Text>
);

export function skiaView<Name extends keyof SkiaViews>(name: Name): SkiaViews[Name] {
  const Loaded = lazy<ComponentType<object>>(() =>
    loadViews().then(
      (views) => ({ default: views[name] as ComponentType<object> }),
      () => ({ default: Unavailable }),
    ),
  );
  const Waiting = (props: object): ReactElement => (
    <Suspense
      fallback={
        <ActivityIndicator aria-label="Loading the chart" color={colors.primary} style={styles.spinner} />
      }
    >
      <Loaded {...props} />
    </Suspense>
  );
  return Waiting as SkiaViews[Name];
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
