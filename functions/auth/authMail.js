import { LINK_LIFETIME_MINUTES } from './authLinks.js';

const IGNORE_NOTICE = 'If you didn’t ask for this, you can ignore this email.';

const buildMail = (subject, paragraphs) => ({ subject, text: paragraphs.join('\n\n') });

export const buildSignInMail = (url) =>
  buildMail('Your Fourmost sign-in link', [
    'Open this link to sign in to Fourmost:',
    url,
    `It works once, within ${LINK_LIFETIME_MINUTES.signIn} minutes. ${IGNORE_NOTICE}`,
  ]);

export const buildPasswordResetMail = (url) =>
  buildMail('Choose a new Fourmost password', [
    'Open this link to choose a new password for Fourmost:',
    url,
    `It works once, within ${LINK_LIFETIME_MINUTES.resetPassword} minutes. ${IGNORE_NOTICE}`,
  ]);

export const buildNoAccountMail = (appUrl) =>
  buildMail('No Fourmost account uses this address', [
    'Someone asked to reset a Fourmost password for this address, but no account uses it. You may have signed up with another address, or you can create an account here:',
    appUrl,
    IGNORE_NOTICE,
  ]);

export const buildVerificationMail = (url) =>
  buildMail('Verify your address for Fourmost', [
    'Open this link while you are signed in to Fourmost to verify your address:',
    url,
    `It works once, within ${LINK_LIFETIME_MINUTES.verifyEmail / 60} hours. ${IGNORE_NOTICE}`,
  ]);

export const buildAccountSecuredMail = (appUrl) =>
  buildMail('We secured your Fourmost account', [
    'You have just proved for the first time that this address is yours. Anyone could have registered it before, so we removed the old password, signed out every other device, turned off your integrations, and cancelled the open invitations, client links and webhooks of your projects.',
    'Your projects and tasks are unchanged. Check who is in your team, and set a new password if you want one, in Settings:',
    `${appUrl}/settings`,
  ]);
