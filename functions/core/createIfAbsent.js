import { GrpcStatus } from 'firebase-admin/firestore';

import { db } from './database.js';

/** Returns false, and writes nothing, if a document exists at `path`. */
export async function createIfAbsent(path, fields) {
  try {
    await db.doc(path).create(fields);
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}
