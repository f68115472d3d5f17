import fc from 'fast-check';

// An independent count of report figures. It imports nothing from domain/ and compares calendar
// labels from Intl, whereas the product compares instants with period boundaries.

const QUARTER_HOUR_MS = 15 * 60 * 1000;
const QUARTER_HOURS_PER_DAY = 96;

/** Each zone is paired with an instant near a clock change or a month boundary. */
export const ZONE_CASES = [
  ['Europe/Berlin', '2027-03-28T01:00Z'],
  ['America/New_York', '2027-11-07T06:00Z'],
  ['America/Santiago', '2027-09-05T04:00Z'],
  ['America/Havana', '2027-11-07T05:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['Asia/Kathmandu', '2026-12-31T18:15Z'],
  ['Pacific/Kiritimati', '2027-02-28T10:00Z'],
];

export function createDayFormatter(timeZone) {
  return new Intl.DateTimeFormat('sv-SE', { timeZone }).format;
}

function getPeriodLabel(day, { unit, weekStart }) {
  if (unit === 'day') return day;
  if (unit === 'month') return day.slice(0, 7);
  const date = new Date(day);
  while (date.getUTCDay() !== weekStart) date.setUTCDate(date.getUTCDate() - 1);
  return date.toISOString().slice(0, 10);
}

/** Instants on a quarter hour or 1 ms before one, which includes both sides of every midnight. */
export function createInstantArbitrary(center) {
  const createSteps = (dayCount) =>
    fc.integer({ min: -dayCount * QUARTER_HOURS_PER_DAY, max: dayCount * QUARTER_HOURS_PER_DAY });
  return fc
    .tuple(fc.oneof(createSteps(1), createSteps(2), createSteps(40)), fc.constantFrom(0, -1))
    .map(([steps, offsetMs]) => Date.parse(center) + steps * QUARTER_HOUR_MS + offsetMs);
}

export function createTaskArbitrary(center, memberIds) {
  const instant = createInstantArbitrary(center);
  const memberId = fc.constantFrom(...memberIds);
  const dayDeadline = fc
    .tuple(instant, fc.constantFrom('-11:00', 'Z', '+14:00'))
    .map(([time, offset]) => {
      const dueDay = new Date(time).toISOString().slice(0, 10);
      return { dueDay, deadline: Date.parse(`${dueDay}T23:59:59.999${offset}`) };
    });
  const timedDeadline = fc.option(instant).map((deadline) => ({ dueDay: null, deadline }));
  const completion = fc.oneof(
    fc.record({ status: fc.constant('done'), completedAt: instant, completedBy: memberId }),
    fc
      .constantFrom('open', 'in_progress')
      .map((status) => ({ status, completedAt: null, completedBy: null }))
  );
  const fields = fc.record({
    quadrant: fc.integer({ min: 1, max: 4 }),
    ownerId: fc.option(memberId),
    createdBy: memberId,
    createdAt: instant,
  });
  return fc
    .tuple(fields, fc.oneof(dayDeadline, timedDeadline), completion)
    .map((parts) => Object.assign({}, ...parts));
}

/** Returns the expected { totals, byMember } of the period that contains `day`. */
export function countExpectedFigures(tasks, { unit, day, timeZone, weekStart, now }) {
  const formatDay = createDayFormatter(timeZone);
  const toLabel = (value) => getPeriodLabel(value, { unit, weekStart });
  const getLabelAt = (instant) => toLabel(formatDay(instant));
  const label = toLabel(day);

  const dated = tasks.filter((task) => task.deadline !== null);
  const created = tasks.filter((task) => getLabelAt(task.createdAt) === label);
  const completed = tasks.filter(
    (task) => task.status === 'done' && getLabelAt(task.completedAt) === label
  );
  const openDue = dated.filter(
    (task) => task.status !== 'done' && toLabel(task.dueDay ?? formatDay(task.deadline)) === label
  );
  const overdue = dated
    .filter((task) => task.deadline < now && getLabelAt(task.deadline) <= label)
    .filter((task) => getLabelAt(task.createdAt) <= label)
    .filter((task) => task.status !== 'done' || getLabelAt(task.completedAt) > label);

  function countFigures(isCredited) {
    const done = completed.filter((task) => isCredited(task.ownerId ?? task.completedBy));
    const isAssigned = (task) => isCredited(task.ownerId ?? 'unassigned');
    const countDone = (quadrant) => done.filter((task) => task.quadrant === quadrant).length;
    return {
      created: created.filter((task) => isCredited(task.createdBy)).length,
      completed: done.length,
      overdue: overdue.filter(isAssigned).length,
      openDue: openDue.filter(isAssigned).length,
      completedByQuadrant: { 1: countDone(1), 2: countDone(2), 3: countDone(3), 4: countDone(4) },
    };
  }

  const memberIds = new Set(
    tasks.flatMap((task) => [task.createdBy, task.ownerId, task.completedBy])
  );
  const memberEntries = [...memberIds, 'unassigned']
    .map((memberId) => [memberId, countFigures((creditedId) => creditedId === memberId)])
    .filter(
      ([, counts]) => counts.created + counts.completed + counts.overdue + counts.openDue > 0
    );
  return { totals: countFigures(() => true), byMember: Object.fromEntries(memberEntries) };
}
