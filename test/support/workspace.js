import { addDaysToDay, toDay } from '../../domain/days.js';
import { MAX_TITLE_LENGTH } from '../../domain/limits.js';
import {
  createComment,
  createProject,
  createTask,
  createTasks,
  createUser,
  makePro,
} from './fixtures.js';
import { createClientLink, uploadAttachment } from './teams.js';

const LONGEST_TITLE = ''.padEnd(MAX_TITLE_LENGTH, 'Agree the wording of the supplier contract ');

/** A Pro team with a task in each state, a discussion, an Inbox and a client link. */
export async function createWorkspace() {
  const [owner, editor, viewer] = await Promise.all(
    ['Amara Okafor', 'Jonas Lindqvist', 'Mei Tanaka'].map((displayName) =>
      createUser({ displayName })
    )
  );
  await makePro(owner);
  const project = await createProject(owner, { editors: [editor], viewers: [viewer] });
  const inbox = await createProject(owner, {
    id: `inbox-${owner.id}`,
    name: 'Inbox',
    isInbox: true,
  });
  await createTask(inbox, { title: 'Renew the domain' });

  const today = toDay(Date.now(), owner.timezone);
  const getDay = (dayOffset) => addDaysToDay(today, dayOffset);
  const [task] = await createTasks(project, [
    {
      title: 'Sign off the press release',
      quadrant: 1,
      ownerId: owner.id,
      createdBy: editor.id,
      status: 'in_progress',
      startDate: getDay(-2),
      dueDay: today,
      tags: ['press'],
      notes: '**Embargo until Friday.** See the [brief](https://example.com/brief).',
      checklist: {
        figures: { text: 'Check the figures', done: true, position: 1 },
        photo: { text: 'Approve the photo', done: false, position: 2 },
      },
    },
    { title: 'Fix the checkout error', quadrant: 1, ownerId: editor.id, dueDay: getDay(-1) },
    { title: LONGEST_TITLE, quadrant: 2, ownerId: owner.id, dueDay: getDay(1) },
    { title: 'Draft the roadmap', quadrant: 2, ownerId: owner.id },
    { title: 'Book the demo room', quadrant: 3, ownerId: editor.id, dueDay: getDay(5) },
    { title: 'Submit the store listing', quadrant: 3, ownerId: owner.id, status: 'done' },
    { title: 'Order stickers', quadrant: 4, deletedAt: Date.now() },
  ]);
  await createComment(task, editor, { body: 'The new draft is ready.' });
  await createComment(task, owner, { body: 'Reading it now.' });
  await uploadAttachment(editor, task);

  const clientLink = await createClientLink(owner, project, { includesDiscussion: true });
  return { owner, editor, viewer, project, task, clientLink };
}
