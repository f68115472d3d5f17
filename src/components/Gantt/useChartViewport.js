import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { ROW_HEIGHT } from './chartGeometry';

// Offsets reach React in steps, and the drawn range in larger ones, so most frames render nothing.
const OFFSET_STEP = 20;
const DRAW_STEP = 400;
const ROW_STEP = 6;
const ANCHOR_INSET = 80;

const floorToStep = (value, step) => Math.floor(value / step) * step;

/** The scroll state of a Gantt chart, and the rows and horizontal range that it has to draw. */
export function useChartViewport(timeline, today) {
  const windowSize = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const [rowOffset, setRowOffset] = useState(0);
  // The day at ANCHOR_INSET, as a fractional index, which a change of scale leaves in place.
  const [anchorIndex, setAnchorIndex] = useState(timeline.getX(today) / timeline.dayWidth);
  const anchorIndexRef = useRef(anchorIndex);
  const scrollRef = useRef(null);

  const { dayWidth } = timeline;
  const left = anchorIndex * dayWidth - ANCHOR_INSET;
  const width = measuredWidth || windowSize.width;
  const scrollX = useSharedValue(left);

  function recordOffset(x) {
    anchorIndexRef.current = (x + ANCHOR_INSET) / dayWidth;
    setAnchorIndex(floorToStep(x + ANCHOR_INSET, OFFSET_STEP) / dayWidth);
  }

  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollX.set(contentOffset.x);
    scheduleOnRN(recordOffset, contentOffset.x);
  });

  const scrollToX = useCallback(
    (x, animated = !isMotionReduced) =>
      scrollRef.current?.scrollTo({ x: x - ANCHOR_INSET, animated }),
    [isMotionReduced]
  );
  const restoreAnchor = useCallback(() => {
    scrollToX(anchorIndexRef.current * dayWidth, false);
  }, [dayWidth, scrollToX]);
  useLayoutEffect(restoreAnchor, [restoreAnchor]);

  const drawLeft = floorToStep(left - DRAW_STEP / 2, DRAW_STEP);
  const drawRight = drawLeft + width + 2 * DRAW_STEP;
  const drawRange = useMemo(() => ({ left: drawLeft, right: drawRight }), [drawLeft, drawRight]);

  return {
    visibleRange: { left, right: left + width },
    drawRange,
    firstRowIndex: Math.max(0, rowOffset - ROW_STEP),
    endRowIndex: rowOffset + Math.ceil(windowSize.height / ROW_HEIGHT) + ROW_STEP,
    scrollX,
    scrollToX,
    scrollByPages: (pageCount) =>
      scrollToX(left + ANCHOR_INSET + pageCount * (width - ANCHOR_INSET)),
    onVerticalScroll: ({ nativeEvent }) =>
      setRowOffset(floorToStep(nativeEvent.contentOffset.y / ROW_HEIGHT, ROW_STEP)),
    timelineProps: {
      ref: scrollRef,
      onScroll,
      onLayout: ({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width),
      onContentSizeChange: restoreAnchor,
    },
  };
}
