import { useRef, useState } from 'react';

import { getSpan, shiftSpan } from '../../../domain/gantt/spans';
import { findSpanPart, ROW_HEIGHT } from './chartGeometry';

/** The DragDetector handlers of the chart. `preview` is `{ taskId, span }` during a drag. */
export function useBarDrag({ rows, timeline, timeZone, shiftTask }) {
  const [preview, setPreview] = useState(null);
  const dragRef = useRef(null);

  function onLift(_node, point) {
    const task = rows[Math.floor(point.y / ROW_HEIGHT)]?.task;
    const span = task && getSpan(task, timeZone);
    const part = span && findSpanPart(point.x, span, timeline);
    if (!part) return false;
    dragRef.current = { task, span, part, dayCount: 0 };
    setPreview({ taskId: task.id, span });
    return true;
  }

  function onMove(translation) {
    const drag = dragRef.current;
    const dayCount = Math.round(translation.x / timeline.dayWidth);
    if (!drag || dayCount === drag.dayCount) return;
    drag.dayCount = dayCount;
    setPreview({ taskId: drag.task.id, span: shiftSpan(drag.span, drag.part, dayCount) });
  }

  function onCancel() {
    dragRef.current = null;
    setPreview(null);
  }

  function onRelease() {
    const drag = dragRef.current;
    if (drag) shiftTask(drag.task, drag.part, drag.dayCount);
    onCancel();
  }

  return { preview, dragHandlers: { onLift, onMove, onRelease, onCancel } };
}
