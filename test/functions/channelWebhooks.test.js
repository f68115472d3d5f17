import { createWebhookOperations } from '../../functions/chat/webhooks/operations.js';
import { deliverProjectEvents } from '../../functions/chat/webhooks/queue.js';
import {
  createProject,
  createTasks,
  createUser,
  db,
  readRow,
  waitForRows,
} from '../support/fixtures.js';

let owner, editor, project, webhookNetwork, now;

function connectWebhook(user) {
  const { run } = createWebhookOperations({ webhookNetwork })['chat.connectWebhook'];
  const input = {
    projectId: project.id,
    provider: 'slack',
    url: 'https://chat.example.test/hooks/s3cret',
  };
  return run(input, { userId: user.id, now });
}

function deliverEvents(delayMs = 0) {
  return deliverProjectEvents(
    project.id,
    { config: { appUrl: 'https://app.test' }, webhookNetwork },
    now + delayMs
  );
}

const listPostedTexts = () =>
  webhookNetwork.sendRequest.mock.calls.map(([{ body }]) => JSON.parse(body).text);

beforeEach(async () => {
  now = Date.now();
  [owner, editor] = await Promise.all([createUser({ displayName: 'Ann' }), createUser()]);
  project = await createProject(owner, { editors: [editor] });
  // In memory: these tests resolve no name and open no connection.
  webhookNetwork = {
    resolveHost: jest.fn(async () => ['93.184.215.14']),
    sendRequest: jest.fn(async () => ({ status: 200 })),
  };
});

describe('connecting', () => {
  test('keeps the URL out of the document that the owner can read', async () => {
    await connectWebhook(owner);
    const webhook = await readRow(`webhooks/${project.id}`);
    expect(webhook.host).toBe('chat.example.test');
    expect(JSON.stringify(webhook)).not.toContain('s3cret');
  });

  test('is refused for an editor', async () => {
    await expect(connectWebhook(editor)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('is refused for a private project', async () => {
    project = await createProject(owner);
    await expect(connectWebhook(owner)).rejects.toMatchObject({ reason: 'webhook_private' });
  });

  test('is refused for a host with a private address', async () => {
    webhookNetwork.resolveHost.mockResolvedValue(['10.0.0.8']);
    await expect(connectWebhook(owner)).rejects.toMatchObject({ reason: 'webhook_blocked' });
  });
});

describe('delivery', () => {
  beforeEach(async () => {
    await connectWebhook(owner);
    webhookNetwork.sendRequest.mockClear();
    await createTasks(project, [{ title: 'Ship' }, { title: 'Ship' }]);
    await waitForRows(
      db.collection('webhookEvents').where('projectId', '==', project.id),
      (rows) => rows.length === 2
    );
  });

  test('posts one digest, even when two sweeps overlap', async () => {
    await Promise.all([deliverEvents(), deliverEvents()]);
    expect(listPostedTexts()).toEqual(['Launch\nAnn added Ship\nAnn added Ship']);
  });

  test('waits for Retry-After before it posts again', async () => {
    webhookNetwork.sendRequest.mockResolvedValueOnce({ status: 429, retryAfter: '90' });
    await deliverEvents();
    await deliverEvents(89_000);
    expect(listPostedTexts()).toHaveLength(1);
    await deliverEvents(90_000);
    expect(listPostedTexts()).toHaveLength(2);
  });

  test('posts nothing once the host resolves to a private address', async () => {
    webhookNetwork.resolveHost.mockResolvedValue(['192.168.0.1']);
    await deliverEvents();
    expect(listPostedTexts()).toEqual([]);
    expect(await readRow(`webhooks/${project.id}`)).toMatchObject({ lastOutcome: 'blocked' });
  });

  test('posts nothing once the project is private', async () => {
    await db.doc(`projects/${project.id}`).update({ visibility: 'private' });
    await deliverEvents();
    expect(listPostedTexts()).toEqual([]);
  });
});
