import { FieldValue } from 'firebase-admin/firestore';

import { removeAttachments } from '../attachments/removeAttachments.js';
import { revokeIssuedSecrets } from '../auth/secureAccount.js';
import { db, stampFields } from '../core/database.js';
import { deleteMatches } from '../core/deleteMatches.js';
import { forEachDocument } from '../core/forEachDocument.js';
import { deleteInvitations } from '../teams/invitationRecords.js';

// Each document of these collections belongs to the user in its `userId` field.
const PERSONAL_COLLECTIONS = [
  'authLinks',
  'coachRequests',
  'notifications',
  'pushTokens',
  'savedFilters',
  'subscriptions',
  'webinarRegistrations',
];

/** Leaves empty tombstones, which remove the comments from teammates' devices. */
function eraseComments(userId, now) {
  const query = db.collectionGroup('comments').where('authorId', '==', userId);
  const tombstone = { body: '', mentionIds: [], deletedAt: now, version: FieldValue.increment(1) };
  return forEachDocument(query, async (comment) => {
    if (!comment.get('deletedAt')) await comment.ref.update(stampFields(tombstone));
  });
}

export async function erasePersonalData({ userId, verifiedEmail }, context) {
  await revokeIssuedSecrets(userId, context.now);
  // Invitations and sign-in links for an unverified address may be meant for another person.
  if (verifiedEmail) {
    await deleteInvitations('email', verifiedEmail);
    await deleteMatches(db.collection('authLinks').where('email', '==', verifiedEmail));
  }
  await eraseComments(userId, context.now);
  await removeAttachments(db.collection('attachments').where('uploadedBy', '==', userId), context);
  await Promise.all(
    PERSONAL_COLLECTIONS.map((name) =>
      deleteMatches(db.collection(name).where('userId', '==', userId))
    )
  );
}
