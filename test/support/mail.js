import { setTimeout as delay } from 'node:timers/promises';

import { getServiceUrl } from '../../dev/addresses.js';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;

/** The messages that `address` has received so far, oldest first, each with its text's `links`. */
export async function listMail(address) {
  const messages = await (await fetch(`${getServiceUrl('inbox')}/api/email`)).json();
  return messages
    .filter(({ to }) => to.some((recipient) => recipient.address === address))
    .sort((a, b) => Date.parse(a.time) - Date.parse(b.time))
    .map((message) => ({ ...message, links: message.text?.match(/https?:\/\/\S+/g) ?? [] }));
}

/** Waits until `address` has `count` messages that match `subject`, and returns the newest. */
export async function readMail(address, { subject = /./, count = 1 } = {}) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const messages = (await listMail(address)).filter((message) => message.subject.match(subject));
    if (messages.length >= count) return messages.at(-1);
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timeout waiting for message ${count} to ${address} with subject ${subject}.`);
}
