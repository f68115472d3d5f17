import { createTimeline, findSpanPart, listColumns, routeArrow } from './chartGeometry';

const TODAY = '2027-01-08';

function listColumnDays(scale, firstDay, lastDay, weekStart) {
  const timeline = createTimeline(TODAY, scale);
  const range = { left: timeline.getX(firstDay), right: timeline.getX(lastDay) };
  return listColumns(timeline, range, weekStart).map(({ day }) => day);
}

test('week columns begin on the user’s week start', () => {
  expect(listColumnDays('week', TODAY, '2027-01-15', 0)).toEqual(['2027-01-03', '2027-01-10']);
});

test('month columns skip no short month', () => {
  const expected = ['2027-01-01', '2027-02-01', '2027-03-01'];
  expect(listColumnDays('month', '2027-01-31', '2027-03-02')).toEqual(expected);
});

test.each([
  [-40, null],
  [-5, 'start'],
  [60, 'whole'],
  [118, 'end'],
])('a pointer %i points into a three-day bar grabs %s', (offset, expected) => {
  const timeline = createTimeline(TODAY, 'day');
  const span = { kind: 'bar', firstDay: TODAY, lastDay: '2027-01-10' };
  expect(findSpanPart(timeline.getX(TODAY) + offset, span, timeline)).toBe(expected);
});

test('an arrow to an earlier bar still enters it from the left', () => {
  const corners = routeArrow({ x: 300, y: 24 }, { x: 100, y: 120 });
  expect(corners.slice(-2)).toEqual([
    { x: 90, y: 120 },
    { x: 100, y: 120 },
  ]);
});
