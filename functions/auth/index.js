import * as z from 'zod/mini';

import { emailSchema, newPasswordSchema } from '../../domain/credentials.js';
import { bindServices } from '../core/bindServices.js';
import { db } from '../core/database.js';
import { purgeMatches } from '../core/deleteMatches.js';
import { linkTokenInput } from '../core/linkTokenInput.js';
import { LINK_LIFETIME_MINUTES } from './authLinks.js';
import { getVerifiedEmail } from './authUsers.js';
import { describeLink, redeemSignInLink, resetPassword, verifyEmail } from './redeemLinks.js';
import { sendPasswordReset, sendSignInLink, sendVerification } from './sendLinks.js';

const emailInput = z.object({ email: emailSchema });

export function createAuthFeature(services) {
  return {
    operations: bindServices(services, {
      'auth.sendSignInLink': { isPublic: true, input: emailInput, run: sendSignInLink },
      'auth.sendPasswordReset': { isPublic: true, input: emailInput, run: sendPasswordReset },
      'auth.describeLink': {
        isPublic: true,
        input: z.extend(linkTokenInput, { purpose: z.enum(Object.keys(LINK_LIFETIME_MINUTES)) }),
        run: describeLink,
      },
      'auth.redeemSignInLink': { isPublic: true, input: linkTokenInput, run: redeemSignInLink },
      'auth.resetPassword': {
        isPublic: true,
        input: z.extend(linkTokenInput, { password: newPasswordSchema }),
        run: resetPassword,
      },
      'auth.sendVerification': { input: z.object({}), run: sendVerification },
      'auth.verifyEmail': { input: linkTokenInput, run: verifyEmail },
      'auth.getVerification': {
        input: z.object({}),
        run: async (_input, { userId }) => ({
          isVerified: Boolean(await getVerifiedEmail(userId)),
        }),
      },
    }),
    jobs: {
      purgeAuthLinks: (now) =>
        purgeMatches(db.collection('authLinks').where('expiresAt', '<=', now)),
    },
  };
}
