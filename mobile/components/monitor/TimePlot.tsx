import type { SiteTimeline } from '@sugarhouse/client/monitoring/useSiteTimeline';
import type { UtcOffset } from '@sugarhouse/core/monitoring/time';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Plot, TimeAxis, type Drawing } from './Plot';
import { useDragHandlers } from './useTimelineInput';
import { useWidth } from './useWidth';

interface Props extends ViewProps {
  view: SiteTimeline;
  utcOffsetAt: UtcOffset;
  drawing: Drawing;
  /** A finger on it moves the cursor. */
  draggable?: boolean;
}

/** A drawing of the timeline's window over its time axis. Children lie on top of it. */
export function TimePlot({ view, utcOffsetAt, drawing, draggable, children, ...frame }: Props): ReactElement {
  const { window, freezes } = view;
  const [width, onLayout] = useWidth();
  const drag = useDragHandlers(view, width);
  return (
    <View {...frame} onLayout={onLayout}>
      <View style={{ height: drawing.height, justifyContent: 'center' }}>
        {width > 0 && (
          <Plot
            {...drawing}
            window={window}
            width={width}
            freezes={freezes}
            drag={draggable ? drag : undefined}
          />
        )}
        {children}
      </View>
      <TimeAxis window={window} width={width} utcOffsetAt={utcOffsetAt} />
    </View>
  );
}
