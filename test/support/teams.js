import { randomUUID } from 'node:crypto';

import { callOperation, createUser, readMail } from './fixtures.js';

export const createEmail = () => `${randomUUID()}@example.com`;

export const createUsers = (count) =>
  Promise.all(Array.from({ length: count }, () => createUser()));

export const getLinkToken = (url) => url.split('/').pop();

export async function readMailedToken(email, options) {
  return getLinkToken((await readMail(email, options)).links[0]);
}

export async function readMailedPath(email, options) {
  return new URL((await readMail(email, options)).links[0]).pathname;
}

export function sendInvitations(owner, project, emails, role = 'editor') {
  return callOperation(owner, 'invitations.send', { projectId: project.id, emails, role });
}

/** Returns the link's summary with its `token`. */
export async function createClientLink(owner, project, { includesDiscussion = false } = {}) {
  const input = { projectId: project.id, name: 'Acme', includesDiscussion };
  const { result: link } = await callOperation(owner, 'clientLinks.create', input);
  return { ...link, token: getLinkToken(link.url) };
}

/** Uploads a small text file to `task`, and returns the attachment's id. */
export async function uploadAttachment(user, task) {
  const attachmentId = randomUUID();
  const body = 'Draft text';
  const file = { fileName: 'draft.txt', mimeType: 'text/plain', sizeBytes: body.length };
  const { result } = await callOperation(user, 'attachments.reserve', {
    ...file,
    attachmentId,
    taskId: task.id,
  });
  await fetch(result.uploadUrl, { method: 'PUT', body });
  await callOperation(user, 'attachments.confirm', { attachmentId });
  return attachmentId;
}
