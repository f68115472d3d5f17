import { once } from 'node:events';

import { createBridge } from '../../bridge/createBridge.js';
import { getFunctionsUrl, LOOPBACK_HOST } from '../../dev/addresses.js';
import { ENDPOINT_LIMITS } from '../../domain/integrations/limits.js';
import { PLAN_LIMITS } from '../../domain/limits.js';
import { callOperation, createProject, createUser, db, readRows } from '../support/fixtures.js';
import { enableIntegration, sendThroughBridge } from '../support/integrations.js';

const ATTACHMENTS = [{ filename: 'quote.txt', content: 'Four hundred' }];

let user, to;

const readTasks = () => readRows(db.collection('tasks').where('createdBy', '==', user.id));

beforeEach(async () => {
  user = await createUser();
  to = (await enableIntegration(user, 'email_in')).value;
});

describe('a delivered message', () => {
  test('is routed by its envelope, in any letter case', async () => {
    await sendThroughBridge({
      bcc: to.toUpperCase(),
      subject: 'Renew the lease',
      text: 'By March',
    });
    expect(await readTasks()).toMatchObject([
      { title: 'Renew the lease', notes: 'By March', quadrant: 2, ownerId: user.id },
    ]);
  });

  test('with a 600-character subject has a 200-character title and the subject in its notes', async () => {
    const subject = 'ż'.repeat(600);
    await sendThroughBridge({ to, subject, text: 'Body' });
    expect(await readTasks()).toMatchObject([
      { title: `${'ż'.repeat(199)}…`, notes: `${subject}\n\nBody` },
    ]);
  });

  test('with a long body continues in comments, in order', async () => {
    const text = Array.from({ length: 4000 }, (_, index) => `word${index}`).join('\n');
    await sendThroughBridge({ to, subject: 'Minutes', text });
    const [task] = await readTasks();
    const comments = await readRows(
      db.collection(`tasks/${task.id}/comments`).orderBy('createdAt')
    );
    expect(task.notes + comments.map(({ body }) => body).join('')).toBe(text);
  });

  test('makes one task and one file when it is delivered twice', async () => {
    const message = {
      to,
      subject: 'Quote',
      messageId: '<1@example.org>',
      date: new Date(0),
      attachments: ATTACHMENTS,
    };
    await sendThroughBridge(message);
    await sendThroughBridge(message);
    expect(await readTasks()).toHaveLength(1);
    expect(
      await readRows(db.collection('attachments').where('uploadedBy', '==', user.id))
    ).toMatchObject([{ fileName: 'quote.txt', sizeBytes: 12, state: 'ready' }]);
  });

  test('names in the notes a file that does not fit the quota', async () => {
    await db
      .doc(`teams/${user.teamId}`)
      .update({ storageUsedBytes: PLAN_LIMITS.free.storageBytes });
    await sendThroughBridge({ to, subject: 'Quote', attachments: ATTACHMENTS });
    expect((await readTasks())[0].notes).toContain('quote.txt (storage is full)');
  });

  test('goes to the Inbox when the default project is gone', async () => {
    await db.doc(`users/${user.id}`).update({ defaultProjectId: 'deleted-project' });
    await sendThroughBridge({ to, subject: 'Hello' });
    expect(await readTasks()).toMatchObject([{ projectId: `inbox-${user.id}` }]);
  });

  test('goes to the Inbox when the user can only view the default project', async () => {
    const project = await createProject(await createUser(), { viewers: [user] });
    await db.doc(`users/${user.id}`).update({ defaultProjectId: project.id });
    await sendThroughBridge({ to, subject: 'Hello' });
    expect(await readTasks()).toMatchObject([{ projectId: `inbox-${user.id}` }]);
  });

  test('makes no task when it is a bounce', async () => {
    await sendThroughBridge({ envelope: { from: '', to }, subject: 'Undeliverable' });
    expect(await readTasks()).toEqual([]);
  });

  test('makes no task when it is an auto-reply', async () => {
    await sendThroughBridge({ to, subject: 'Away', headers: { 'Auto-Submitted': 'auto-replied' } });
    expect(await readTasks()).toEqual([]);
  });
});

describe('the bridge', () => {
  test.each(['rotate', 'disable'])('answers 550 for the old address after %s', async (verb) => {
    await callOperation(user, `integrations.${verb}`, { kind: 'email_in' });
    await expect(sendThroughBridge({ to })).rejects.toMatchObject({ responseCode: 550 });
  });

  test('answers 552 for a message over the size limit', async () => {
    const line = `${'a'.repeat(1022)}\r\n`;
    const raw = `Subject: Large\r\n\r\n${line.repeat(ENDPOINT_LIMITS.mail.maxBodyBytes / line.length)}`;
    await expect(sendThroughBridge({ to, raw })).rejects.toMatchObject({
      response: '552 The message is larger than 25 MB',
    });
  });

  test('answers 552 for text that a task cannot hold', async () => {
    await expect(sendThroughBridge({ to, text: 'word\n'.repeat(80_001) })).rejects.toMatchObject({
      responseCode: 552,
    });
  });

  test('answers 451 while the endpoint rejects its secret', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const bridge = createBridge({ functionsUrl: getFunctionsUrl(), bridgeSecret: 'outdated' });
    const server = bridge.listen(0, LOOPBACK_HOST);
    await once(server, 'listening');
    try {
      await expect(sendThroughBridge({ to }, server.address().port)).rejects.toMatchObject({
        responseCode: 451,
      });
      expect(logError).toHaveBeenCalledWith(expect.stringContaining('HTTP 401'));
    } finally {
      logError.mockRestore();
      await new Promise((resolve) => bridge.close(resolve));
    }
  });
});
