import { MAX_BATCH_CHANGE_COUNT } from '../../domain/limits';
import { createBackoff } from './backoff';

/**
 * Sends the queue in order, one batch at a time, while `canSend()` holds.
 * Any failure is retried: only a refusal in the server's reply is final.
 */
export function createSender({ queue, clock, canSend, sendBatch, onFailure }) {
  const backoff = createBackoff(clock);
  let isSending = false;

  async function drain() {
    if (isSending || backoff.isWaiting()) return;
    isSending = true;
    try {
      while (canSend() && queue.getPending().length > 0) {
        await sendBatch(queue.getPending().slice(0, MAX_BATCH_CHANGE_COUNT));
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
      drain();
    },
  };
}
