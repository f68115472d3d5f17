import { getAuth } from 'firebase-admin/auth';

import { addDaysToDay, DAY_MS, HOUR_MS, toDay, toInstant } from '../../domain/days.js';
import { DEMO_PROJECTS } from './demoProjects.js';
import { seedDemoWebinars } from './demoWebinars.js';
import { TEST_LOGINS } from './logins.js';
import { createComment, createProject, createTask, createUser } from './records.js';

const DEMO_USERS = {
  ...TEST_LOGINS,
  designer: { email: 'designer@example.com', displayName: 'Elena Fischer' },
};

const TASK_AGE_DAYS = 3;

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

function getDateFields({ startIn, dueIn, dueTime, doneIn }, now) {
  const getDay = (offset) => addDaysToDay(toDay(now, timeZone), offset);
  const fields = { createdAt: now + ((doneIn ?? 0) - TASK_AGE_DAYS) * DAY_MS };
  if (startIn !== undefined) fields.startDate = getDay(startIn);
  if (dueTime) fields.deadline = toInstant(getDay(dueIn), dueTime, timeZone);
  else if (dueIn !== undefined) fields.dueDay = getDay(dueIn);
  if (doneIn !== undefined) {
    fields.status = 'done';
    fields.completedAt = now + doneIn * DAY_MS;
  }
  return fields;
}

async function seedTask(demoTask, { project, users, now }) {
  const {
    assignee,
    author = 'owner',
    comments = [],
    startIn,
    dueIn,
    dueTime,
    doneIn,
    ...fields
  } = demoTask;
  const task = await createTask(project, {
    ...fields,
    ...getDateFields({ startIn, dueIn, dueTime, doneIn }, now),
    ownerId: assignee ? users[assignee].id : null,
    createdBy: users[doneIn === undefined ? author : assignee].id,
  });
  for (const [index, comment] of comments.entries()) {
    const createdAt = now - (comments.length - index) * HOUR_MS;
    await createComment(task, users[comment.author], { body: comment.body, createdAt });
  }
}

/** Creates the demo team, unless the emulators already hold it. */
export async function seedDemoData() {
  const { users: existingUsers } = await getAuth().getUsers([{ email: TEST_LOGINS.owner.email }]);
  if (existingUsers.length > 0) return;

  const now = Date.now();
  await seedDemoWebinars(now);
  const users = {};
  for (const [key, profile] of Object.entries(DEMO_USERS)) {
    users[key] = await createUser({ ...profile, timezone: timeZone });
  }
  for (const { name, editors, viewers, tasks } of DEMO_PROJECTS) {
    const project = await createProject(users.owner, {
      name,
      editors: editors.map((key) => users[key]),
      viewers: viewers.map((key) => users[key]),
    });
    for (const demoTask of tasks) await seedTask(demoTask, { project, users, now });
  }
}
