import { lazy, Suspense, type ReactElement } from 'react';
import { View } from 'react-native';
import type { QrProps } from './drawing';
import { loadQr } from './loadQr';

const QrPicture = lazy(async () => ({ default: (await loadQr()).QrPicture }));

/** Black on white in any theme. `label` is what a screen reader says. */
export function QrCode({ label, ...code }: QrProps & { label: string }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width: code.size, height: code.size, backgroundColor: 'white' }}
    >
      <Suspense>
        <QrPicture {...code} />
      </Suspense>
    </View>
  );
}
