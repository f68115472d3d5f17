import { MINUTE_MS } from '../../domain/days.js';
import { db, readRows } from './database.js';
import { runAll } from './runAll.js';

// Equal to the `api` timeout, so that the sweep does not overlap the request that began a job.
export const RESUME_DELAY_MS = 5 * MINUTE_MS;

/**
 * Work that is too large for one transaction. `enqueue` records it in the transaction that makes
 * it necessary, and the record stays until the idempotent `perform(record, context)` completes.
 */
export function createResumableJob(collectionName, perform) {
  const collection = db.collection(collectionName);

  async function run(record, context) {
    await perform(record, context);
    await collection.doc(record.id).delete();
  }

  return {
    run,

    enqueue(transaction, fields, now) {
      const reference = collection.doc();
      transaction.create(reference, { ...fields, resumeAt: now + RESUME_DELAY_MS });
      return { ...fields, id: reference.id };
    },

    async resumeInterrupted(context) {
      const records = await readRows(collection.where('resumeAt', '<=', context.now));
      await runAll(records.map((record) => () => run(record, context)));
    },
  };
}
