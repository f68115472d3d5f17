import { sendMail } from '../../functions/core/mail.js';

// Any address that the webhook guard accepts. Nothing connects to it.
const PUBLIC_ADDRESS = '93.184.215.14';

/** The `webhookNetwork` stand-in: each channel post arrives in the local mail inbox instead. */
export function createInboxNetwork(config) {
  return {
    resolveHost: async () => [PUBLIC_ADDRESS],
    async sendRequest({ url, body }) {
      const text = JSON.stringify(JSON.parse(body), null, 2);
      await sendMail(config, { to: `channel@${url.hostname}`, subject: 'Channel post', text });
      return { status: 200 };
    },
  };
}
