import { getApps, initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { toRow as convertDocument } from '../../domain/rows.js';

if (getApps().length === 0) initializeApp();

export const db = getFirestore();

/** Undefined when the document does not exist. */
export function toRow(snapshot) {
  return convertDocument(snapshot.id, snapshot.data());
}

export async function readRow(path, transaction) {
  const reference = db.doc(path);
  return toRow(await (transaction ? transaction.get(reference) : reference.get()));
}

export async function readRows(query, transaction) {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(toRow);
}

/** The SDK encodes an unpaired surrogate, such as half an emoji, as invalid UTF-8. */
function replaceUnpairedSurrogates(value) {
  if (typeof value === 'string') return value.toWellFormed();
  if (Array.isArray(value)) return value.map(replaceUnpairedSurrogates);
  const isMap = value && Object.getPrototypeOf(value)?.constructor.name === 'Object';
  if (!isMap) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, replaceUnpairedSurrogates(item)])
  );
}

/** Document data from `fields`: without `id`, and with the `updatedAt` that devices sync by. */
export function stampFields({ id: _id, ...fields }) {
  return { ...replaceUnpairedSurrogates(fields), updatedAt: FieldValue.serverTimestamp() };
}

/** Deletes a task or a project, and keeps a device's late retry from creating it again. */
export function deleteAndRetire(reference) {
  return db
    .batch()
    .delete(reference)
    .set(db.doc(`retiredIds/${reference.id}`), {})
    .commit();
}
