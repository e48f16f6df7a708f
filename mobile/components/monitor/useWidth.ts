import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, 0 until it is laid out. A screen hidden under another keeps the last it had. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
