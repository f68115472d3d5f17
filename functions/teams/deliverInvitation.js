import * as logger from 'firebase-functions/logger';

import { describeInvite } from '../../domain/notifications/messages.js';
import { INVITATION_LIFETIME_DAYS } from '../../domain/teams/invitations.js';
import { toSingleLine } from '../../domain/text/plainText.js';
import { findAuthUser } from '../auth/authUsers.js';
import { sendMail } from '../core/mail.js';
import { retractNotifications } from '../notifications/retractNotifications.js';
import { sendNotification } from '../notifications/sendNotification.js';

// An unverified account may not belong to the invited person, so it is told no names.
const UNVERIFIED_CONTENT = {
  title: 'You have an invitation',
  body: 'Open the link that we emailed you, or verify your address to see it here.',
};

function describeInvitation({ inviterName, projectName, role }) {
  return describeInvite({ actorName: inviterName, projectName, role });
}

function buildInvitationMail(invitation, url) {
  const { title, body } = describeInvitation(invitation);
  const subject = `${toSingleLine(title)} on Fourmost`;
  const paragraphs = [
    `${subject}. ${body}`,
    url,
    `The link works for ${INVITATION_LIFETIME_DAYS} days, and lets you accept or decline. If you have no account yet, you can create one there.`,
  ];
  return { to: invitation.email, subject, text: paragraphs.join('\n\n') };
}

async function notifyInvitee(invitation, { push, now }) {
  const { id: invitationId, projectId, email } = invitation;
  const invitee = await findAuthUser({ email });
  if (!invitee) return;

  const content = invitee.emailVerified
    ? { projectId, ...describeInvitation(invitation) }
    : UNVERIFIED_CONTENT;
  const id = `invite-${invitationId}-${now}`;
  await retractNotifications({ invitationId });
  await sendNotification(
    push,
    { id, userId: invitee.uid, type: 'invite', invitationId, ...content },
    now
  );
}

/** Returns whether the mail was sent. The invitation stays either way, and can be resent. */
export async function deliverInvitation({ invitation, token }, context) {
  const { config } = context;
  const [mail, notification] = await Promise.allSettled([
    sendMail(config, buildInvitationMail(invitation, `${config.appUrl}/invitation/${token}`)),
    notifyInvitee(invitation, context),
  ]);
  const error = mail.reason ?? notification.reason;
  if (error) logger.error(`Failed to deliver invitation ${invitation.id}`, error);
  return mail.status === 'fulfilled';
}
