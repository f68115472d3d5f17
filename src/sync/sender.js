import { MAX_BATCH_CHANGE_COUNT } from '../../domain/limits';
import { createBackoff } from './backoff';

// In characters of JSON. A slow mobile connection uploads this much before the request times out.
const MAX_BATCH_LENGTH = 200_000;

/** The longest prefix of `changes` within `maxCount` and MAX_BATCH_LENGTH, but at least one. */
function takeBatch(changes, maxCount) {
  const batch = [];
  let length = 0;
  for (const change of changes.slice(0, maxCount)) {
    length += JSON.stringify(change).length;
    if (batch.length > 0 && length > MAX_BATCH_LENGTH) break;
    batch.push(change);
  }
  return batch;
}

/**
 * Sends the queue in order, one batch at a time, while `canSend()` holds.
 * Any failure is retried: only a refusal in the server's reply is final.
 */
export function createSender({ queue, clock, canSend, sendBatch, onFailure }) {
  const backoff = createBackoff(clock);
  let isSending = false;
  let maxCount = MAX_BATCH_CHANGE_COUNT;

  async function sendNextBatch() {
    const batch = takeBatch(queue.getPending(), maxCount);
    try {
      await sendBatch(batch);
      maxCount = Math.min(maxCount * 2, MAX_BATCH_CHANGE_COUNT);
    } catch (error) {
      // If its size caused the failure, the same batch would fail forever.
      maxCount = Math.ceil(batch.length / 2);
      throw error;
    }
  }

  async function drain() {
    if (isSending || backoff.isWaiting()) return;
    isSending = true;
    try {
      while (canSend() && queue.getPending().length > 0) {
        await sendNextBatch();
        backoff.reset();
      }
    } catch {
      onFailure();
      if (canSend()) backoff.schedule(drain);
    } finally {
      isSending = false;
    }
  }

  return {
    drain,
    stop: backoff.cancel,
    drainNow() {
      backoff.cancel();
      maxCount = MAX_BATCH_CHANGE_COUNT;
      drain();
    },
  };
}
