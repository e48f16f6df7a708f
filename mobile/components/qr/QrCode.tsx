import { useMemo, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { qrModules, QUIET_MODULES, type ErrorCorrection } from './qrModules';

interface Props {
  value: string;
  /** The side of the white square, quiet zone included. */
  size: number;
  /** What a screen reader says. */
  label: string;
  level?: ErrorCorrection;
}

/** Black on white in any theme. Each module is a whole number of pixels, since blurred edges defeat cameras. */
export function QrCode({ value, size, label, level = 'M' }: Props): ReactElement {
  const modules = useMemo(() => qrModules(value, level).size, [value, level]);
  const ratio = PixelRatio.get();
  const modulePixels = Math.max(1, Math.floor((size * ratio) / (modules + 2 * QUIET_MODULES)));
  const codePixels = modules * modulePixels;
  const padding = Math.floor((size * ratio - codePixels) / 2) / ratio;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        width: size,
        height: size,
        paddingLeft: padding,
        paddingTop: padding,
        backgroundColor: 'white',
      }}
    >
      <QRCode value={value} ecl={level} size={codePixels / ratio} />
    </View>
  );
}
