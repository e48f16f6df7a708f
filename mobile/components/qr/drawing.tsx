// The only way into the QR libraries. Reach it through `loadQr`, so that they stay out of the first screen's code.
import { qrSide, QUIET_MODULES, type ErrorCorrection } from '@sugarhouse/client/sharing/qrModules';
import { useMemo, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

export { qrMarkup } from '@sugarhouse/client/sharing/qrMarkup';

export interface QrProps {
  value: string;
  /** The side of the white square, quiet zone included. */
  size: number;
  level?: ErrorCorrection;
}

/** Each module is a whole number of pixels, since blurred edges defeat cameras. */
export function QrPicture({ value, size, level = 'M' }: QrProps): ReactElement {
  const modules = useMemo(() => qrSide(value, level), [value, level]);
  const ratio = PixelRatio.get();
  const modulePixels = Math.max(1, Math.floor((size * ratio) / (modules + 2 * QUIET_MODULES)));
  const codePixels = modules * modulePixels;
  const padding = Math.floor((size * ratio - codePixels) / 2) / ratio;
  return (
    <View style={{ paddingLeft: padding, paddingTop: padding }}>
      <QRCode value={value} ecl={level} size={codePixels / ratio} />
    </View>
  );
}
