import { Refusal } from '../../domain/errors.js';
import { MAX_MAIL_FILE_COUNT, MAX_MAIL_TEXT_LENGTH } from '../../domain/integrations/limits.js';
import { describeRefusedFiles, getMailTaskText } from '../../domain/integrations/mailText.js';
import { isLive } from '../../domain/tasks/states.js';
import { storeAttachment } from '../attachments/storeAttachment.js';
import { resolveDefaultProject } from '../integrations/defaultProject.js';
import { readActiveProjects } from '../integrations/taskQueries.js';
import { appendToNotes, createTask, deriveTaskId } from '../integrations/taskWrites.js';

/** Returns the refused files. Any other failure propagates, so that the sender retries. */
async function attachFiles(taskId, files, context) {
  const refusedFiles = [];
  for (const [index, file] of files.entries()) {
    try {
      if (index >= MAX_MAIL_FILE_COUNT) throw new Refusal('out-of-range', 'too_many_files');
      await storeAttachment({ ...file, attachmentId: `${taskId}-${index}`, taskId }, context);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusedFiles.push({ fileName: file.fileName, reason: error.reason });
    }
  }
  return refusedFiles;
}

/** Turns a parsed message into a task. Repeating the call completes any missing part. */
export async function storeMessage(message, { user, fileStore, now }) {
  const text = getMailTaskText(message);
  if (text.title.length + text.notes.length > MAX_MAIL_TEXT_LENGTH) {
    throw new Refusal('out-of-range', 'text_too_long');
  }
  const context = { userId: user.id, fileStore, now };
  const project = await resolveDefaultProject(user, await readActiveProjects(user.id), now);
  const fields = { ...text, projectId: project.id, ownerId: user.id };
  const task = await createTask(deriveTaskId(user.id, message.fingerprint), fields, context);
  if (!isLive(task)) return;

  const refusedFiles = await attachFiles(task.id, message.files, context);
  if (refusedFiles.length > 0)
    await appendToNotes(task.id, describeRefusedFiles(refusedFiles), context);
}
