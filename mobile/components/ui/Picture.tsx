import type { ImageProps } from 'expo-image';
import { lazy, Suspense, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

// Imported by two screens directly, the library would load with the first screen.
const Image = lazy(async () => ({ default: (await import('expo-image')).Image }));

export function Picture(props: ImageProps): ReactElement {
  return (
    <Suspense fallback={<View style={props.style as ViewStyle} />}>
      <Image {...props} />
    </Suspense>
  );
}
