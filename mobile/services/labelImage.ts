import { LABEL_IMAGE_SIZE } from '@sugarhouse/core/log/barrels/labelLayout';
import { PixelRatio, Platform, type View } from 'react-native';

/** The width in layout units at which a view is 1200 pixels wide. Capturing a smaller one would only stretch it. */
export const captureWidth = (): number => LABEL_IMAGE_SIZE.width / PixelRatio.get();

/** A 1200 x 1800 PNG of `view`. */
export async function captureLabel(view: View): Promise<Uint8Array> {
  const { captureRef } = await import('react-native-view-shot');
  // iOS takes the size in points; Android and browsers take it in pixels.
  const unit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const { width, height } = LABEL_IMAGE_SIZE;
  const png = await captureRef(view, {
    format: 'png',
    result: 'base64',
    width: width / unit,
    height: height / unit,
  });
  return Uint8Array.from(atob(png), (byte) => byte.charCodeAt(0));
}
