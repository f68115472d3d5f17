import { CHAT_PROVIDERS } from '../../domain/integrations/records.js';
import {
  callOperation,
  createProject,
  createTask,
  createTasks,
  createUser,
  db,
  readRow,
  readRows,
} from '../support/fixtures.js';
import {
  BOT_SECRET,
  connectBot,
  createChatSender,
  linkChatUser,
  sendChatRequest,
} from '../support/integrations.js';

let owner, member, project;

const readProjectTasks = () =>
  readRows(db.collection('tasks').where('projectId', '==', project.id));

async function createPrivateTask(user) {
  const privateProject = await createProject(user, { name: 'Personal' });
  return createTask(privateProject, { title: 'See the dentist', ownerId: user.id });
}

beforeEach(async () => {
  [owner, member] = await Promise.all([createUser(), createUser()]);
  project = await createProject(owner, { name: 'Launch', viewers: [member] });
});

describe.each(CHAT_PROVIDERS)('%s', (provider) => {
  test('adds, lists and completes a task', async () => {
    const sendCommand = await linkChatUser(await connectBot(owner, provider), owner);
    await sendCommand('add Send the contract tomorrow +launch !1');
    expect(await sendCommand('list')).toContain('Send the contract');
    await sendCommand('done 1');
    expect(await readProjectTasks()).toMatchObject([
      {
        title: 'Send the contract',
        quadrant: 1,
        dueDay: expect.any(String),
        completedBy: owner.id,
      },
    ]);
  });

  test('answers 401 to a request made with another secret', async () => {
    const bot = { ...(await connectBot(owner, provider)), secret: 'YW5vdGhlcg==' };
    expect((await sendChatRequest(bot, { senderId: 'U1', text: 'help' })).status).toBe(401);
  });
});

describe('commands', () => {
  let bot;
  beforeEach(async () => {
    bot = await connectBot(owner, 'slack');
  });

  test('a repeated request adds one task', async () => {
    const sendCommand = await linkChatUser(bot, owner);
    await sendCommand('add Book the room +launch', 'request-1');
    await sendCommand('add Book the room +launch', 'request-1');
    expect(await readProjectTasks()).toHaveLength(1);
  });

  test('list puts dated tasks first, then the others by quadrant', async () => {
    await createTasks(project, [
      { title: 'Third', ownerId: owner.id, quadrant: 4 },
      { title: 'Second', ownerId: owner.id, quadrant: 1 },
      { title: 'First', ownerId: owner.id, quadrant: 4, dueDay: '2099-01-01' },
    ]);
    const sendCommand = await linkChatUser(bot, owner);
    expect(JSON.parse(await sendCommand('list')).text).toMatch(/1 · First.*2 · Second.*3 · Third/s);
  });

  test('a reply formats a deadline for the sender’s region and clock', async () => {
    await callOperation(owner, 'account.open', { region: 'US', uses24HourClock: false });
    await createTask(project, { ownerId: owner.id, deadline: Date.parse('2099-05-04T18:00Z') });
    const sendCommand = await linkChatUser(bot, owner);
    expect(JSON.parse(await sendCommand('list')).text).toMatch(/Due Mon, May 4, 6:00\sPM/);
  });

  test('done completes nothing when two titles match', async () => {
    await createTasks(
      project,
      ['Book room', 'Book train'].map((title) => ({ title, ownerId: owner.id }))
    );
    const sendCommand = await linkChatUser(bot, owner);
    expect(await sendCommand('done book')).toContain('More than one task matches');
    expect(await readProjectTasks()).toMatchObject([{ status: 'open' }, { status: 'open' }]);
  });

  test('a viewer cannot complete a task', async () => {
    const task = await createTask(project, { title: 'Book room', ownerId: member.id });
    const sendCommand = await linkChatUser(bot, member);
    expect(await sendCommand('done book room')).toContain('not change it');
    expect(await readRow(`tasks/${task.id}`)).toMatchObject({ status: 'open' });
  });

  test('a member’s private tasks are listed only after they allow it', async () => {
    await createPrivateTask(member);
    const sendCommand = await linkChatUser(bot, member);
    expect(await sendCommand('list')).toContain('no open tasks');
    await callOperation(member, 'chat.updateLink', { ...bot.target, includesAllProjects: true });
    expect(await sendCommand('list')).toContain('See the dentist');
  });

  test('a link code works once', async () => {
    const { result } = await callOperation(owner, 'chat.createLinkCode', bot.target);
    expect(await createChatSender(bot, 'U1')(`link ${result.code}`)).toContain('is linked');
    expect(await createChatSender(bot, 'U2')(`link ${result.code}`)).toContain('used or expired');
  });

  test('a link code expires', async () => {
    const { result } = await callOperation(owner, 'chat.createLinkCode', bot.target);
    await db.doc(`chatLinkCodes/${owner.id}`).update({ expiresAt: Date.now() });
    expect(await createChatSender(bot, 'U1')(`link ${result.code}`)).toContain('used or expired');
  });

  test('someone who left the team is no longer linked', async () => {
    const sendCommand = await linkChatUser(bot, member);
    await db.doc(`teams/${owner.teamId}`).update({ memberIds: [owner.id] });
    expect(await sendCommand('list')).toContain('Link your account first');
  });

  test('only the team’s owner can set the secret', async () => {
    const input = { ...bot.target, secret: BOT_SECRET };
    expect(await callOperation(member, 'chat.connectBot', input)).toMatchObject({ status: 403 });
  });
});

test.each([
  ['list', 'no open tasks'],
  ['done dentist', 'None of your open tasks'],
  ['add Call the dentist +personal', 'Added'],
])('the Teams reply to "%s" holds nothing private', async (text, expected) => {
  await createPrivateTask(owner);
  const sendCommand = await linkChatUser(await connectBot(owner, 'teams'), owner);
  const reply = await sendCommand(text);
  expect(reply).toContain(expected);
  expect(reply).not.toMatch(/dentist|personal/i);
});

test('a code sent in a Teams channel gives no access until its user confirms', async () => {
  const bot = await connectBot(owner, 'teams');
  const { result } = await callOperation(owner, 'chat.createLinkCode', bot.target);
  const sendCommand = createChatSender(bot, 'U1');
  await sendCommand(`link ${result.code}`);
  expect(await sendCommand('list')).toContain('Link your account first');
});
