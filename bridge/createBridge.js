import { Buffer } from 'node:buffer';

import { SMTPServer } from 'smtp-server';

// Equal to the limit of the mail endpoint. Repeated because the bridge is deployed on its own.
const MAX_MESSAGE_BYTES = 25 * 1024 * 1024;
const MAX_CLIENT_COUNT = 20;
const MAX_RECIPIENT_COUNT = 100;
const REQUEST_TIMEOUT_MS = 120_000;

const TOO_LARGE_REPLY = { responseCode: 552, message: 'The message is larger than 25 MB' };
const TEMPORARY_FAILURE_REPLY = {
  responseCode: 451,
  message: 'Temporary failure, try again later',
};
// RFC 5321, 4.5.3.1.10: on 452 the sender retries the remaining recipients.
const TOO_MANY_RECIPIENTS_REPLY = { responseCode: 452, message: 'Too many recipients' };
const REPLIES_BY_REASON = {
  unknown_recipient: { responseCode: 550, message: 'No such address' },
  request_too_large: TOO_LARGE_REPLY,
  text_too_long: { responseCode: 552, message: 'The text is longer than 400,000 characters' },
  unreadable_message: { responseCode: 554, message: 'The message could not be read' },
};

function createSmtpError({ responseCode, message }) {
  return Object.assign(new Error(message), { responseCode });
}

/** Drains `stream`, buffering only while it is within the size limit. */
async function readMessage(stream) {
  const chunks = [];
  for await (const chunk of stream) {
    if (!stream.sizeExceeded) chunks.push(chunk);
  }
  if (stream.sizeExceeded) throw createSmtpError(TOO_LARGE_REPLY);
  return Buffer.concat(chunks);
}

/** Reports `promise` to an smtp-server callback. An unexpected error is a 4xx. */
function replyWhenSettled(promise, callback) {
  promise.then(
    () => callback(),
    (error) => {
      if (error.responseCode) return callback(error);
      console.error(`Delivery deferred: ${error.message}`);
      return callback(createSmtpError(TEMPORARY_FAILURE_REPLY));
    }
  );
}

/** An SMTP server that relays each message to the mail endpoint under `functionsUrl`. */
export function createBridge({ functionsUrl, bridgeSecret, tls }) {
  async function postToEndpoint(path, recipient, body) {
    const response = await fetch(`${functionsUrl}/connect/mail/${path}`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${bridgeSecret}`,
        'Content-Type': 'application/octet-stream',
        // A header, because the address is a secret and URLs are logged.
        'X-Envelope-To': encodeURIComponent(recipient.address),
      },
      body,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (response.ok) return;
    const reply = REPLIES_BY_REASON[response.headers.get('X-Refusal-Reason')];
    throw reply ? createSmtpError(reply) : new Error(`${path} returned HTTP ${response.status}`);
  }

  async function checkRecipient(recipient, session) {
    if (session.envelope.rcptTo.length >= MAX_RECIPIENT_COUNT) {
      throw createSmtpError(TOO_MANY_RECIPIENTS_REPLY);
    }
    await postToEndpoint('recipients', recipient);
  }

  async function relayMessage(stream, session) {
    const message = await readMessage(stream);
    // Bounces and out-of-office replies have an empty envelope sender. They are dropped.
    if (!session.envelope.mailFrom.address) return;
    for (const recipient of session.envelope.rcptTo) {
      await postToEndpoint('messages', recipient, message);
    }
  }

  const server = new SMTPServer({
    ...tls,
    banner: 'Fourmost',
    size: MAX_MESSAGE_BYTES,
    maxClients: MAX_CLIENT_COUNT,
    disableReverseLookup: true,
    disabledCommands: tls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    onRcptTo: (recipient, session, callback) =>
      replyWhenSettled(checkRecipient(recipient, session), callback),
    onData: (stream, session, callback) =>
      replyWhenSettled(relayMessage(stream, session), callback),
  });
  server.on('error', (error) => {
    if (error.syscall === 'listen') throw error;
    console.error(`SMTP connection failed: ${error.message}`);
  });
  return server;
}
