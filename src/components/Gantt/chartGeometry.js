import { addDaysToDay, countDaysBetween, getWeekStartDay } from '../../../domain/days';

export const ROW_HEIGHT = 48;
export const AXIS_HEIGHT = 44;
export const BAR_HEIGHT = 22;
export const MILESTONE_SIZE = 20;

const DAY_WIDTHS = { day: 40, week: 12, month: 3 };
export const SCALES = Object.keys(DAY_WIDTHS);

// The range is fixed, so that moving the earliest task does not shift the chart under the pointer.
const DAYS_EACH_SIDE = 5 * 366;
const MIN_BAR_WIDTH = 8;
const HANDLE_WIDTH = 14;
const ARROW_CLEARANCE = 10;

/** Converts between days and horizontal offsets at `scale`. */
export function createTimeline(today, scale) {
  const dayWidth = DAY_WIDTHS[scale];
  const firstDay = addDaysToDay(today, -DAYS_EACH_SIDE);
  return {
    scale,
    dayWidth,
    width: 2 * DAYS_EACH_SIDE * dayWidth,
    getX: (day) => countDaysBetween(firstDay, day) * dayWidth,
    getDay: (x) => addDaysToDay(firstDay, Math.floor(x / dayWidth)),
  };
}

function getPeriodStartDay(day, scale, weekStart) {
  if (scale === 'month') return `${day.slice(0, 8)}01`;
  return scale === 'week' ? getWeekStartDay(day, weekStart) : day;
}

/** The days, weeks or months that overlap `left` to `right`, as `{ day, x, width }`. */
export function listColumns(timeline, { left, right }, weekStart) {
  const { scale, getX, getDay } = timeline;
  const longestPeriod = { day: 1, week: 7, month: 31 }[scale];
  const columns = [];
  let day = getPeriodStartDay(getDay(left), scale, weekStart);
  while (getX(day) < right) {
    const nextDay = getPeriodStartDay(addDaysToDay(day, longestPeriod), scale, weekStart);
    columns.push({ day, x: getX(day), width: getX(nextDay) - getX(day) });
    day = nextDay;
  }
  return columns;
}

export function getSpanBounds(span, timeline) {
  const left = timeline.getX(span.firstDay);
  const right = timeline.getX(span.lastDay) + timeline.dayWidth;
  const width = span.kind === 'milestone' ? MILESTONE_SIZE : Math.max(right - left, MIN_BAR_WIDTH);
  return { left: (left + right - width) / 2, right: (left + right + width) / 2 };
}

/** The part of a bar that a pointer at `x` grabs: 'start', 'end', 'whole', or null for none. */
export function findSpanPart(x, span, timeline) {
  const { left, right } = getSpanBounds(span, timeline);
  if (x < left - HANDLE_WIDTH || x > right + HANDLE_WIDTH) return null;
  if (span.kind === 'milestone') return 'whole';

  // The handles of a short bar are mostly outside it, which leaves its middle for moving it.
  const innerWidth = Math.min(HANDLE_WIDTH, (right - left) / 5);
  if (x > right - innerWidth) return 'end';
  return x < left + innerWidth && span.kind === 'bar' ? 'start' : 'whole';
}

/** The corners of a right-angled line from the end of one bar to the start of another. */
export function routeArrow(from, to) {
  const exitX = from.x + ARROW_CLEARANCE;
  const entryX = to.x - ARROW_CLEARANCE;
  const exit = { x: exitX, y: from.y };
  if (exitX <= entryX) return [from, exit, { x: exitX, y: to.y }, to];

  const laneY = to.y - (Math.sign(to.y - from.y) * ROW_HEIGHT) / 2;
  return [from, exit, { x: exitX, y: laneY }, { x: entryX, y: laneY }, { x: entryX, y: to.y }, to];
}
