import { postJson } from '../postJson.js';

/** The PushSender stand-in, for the dev functions entry. */
export function createLocalPushSender({ relayUrl }) {
  return { send: (tokens, message) => postJson(`${relayUrl}/send`, { tokens, message }) };
}
