import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { PathCanvas, type CanvasProps } from './PathCanvas';
import type { DragHandlers } from './useTimelineInput';

const PINCH_FOR_ONE_ZOOM = 1.3;

export function DraggableCanvas({
  drag: handlers,
  ...canvas
}: CanvasProps & { drag: DragHandlers }): ReactElement {
  const { onDrag, onRelease, onPinch } = handlers;
  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .withTestId('timeline-drag')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(({ x }) => onDrag(x))
      .onUpdate(({ x }) => onDrag(x))
      .onFinalize(onRelease);
    const pinch = Gesture.Pinch()
      .withTestId('timeline-pinch')
      .runOnJS(true)
      .onEnd(({ scale }) => {
        if (Math.max(scale, 1 / scale) >= PINCH_FOR_ONE_ZOOM) onPinch(scale > 1 ? 1 : -1);
      });
    return Gesture.Simultaneous(drag, pinch);
  }, [onDrag, onRelease, onPinch]);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <PathCanvas {...canvas} />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
