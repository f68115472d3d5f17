import { parseMessage } from './parseMessage.js';

const buildMessage = (headers, body = 'Body') =>
  Buffer.from([...headers, '', body].join('\r\n'), 'latin1');

function buildForward(partHeaders, forwardedMessage) {
  const part = buildMessage(['Content-Type: message/rfc822', ...partHeaders], forwardedMessage);
  return buildMessage(
    ['Subject: Fwd', 'Content-Type: multipart/mixed; boundary=b'],
    `--b\r\n${part}\r\n--b--`
  );
}

describe('parseMessage', () => {
  test('decodes an encoded subject', async () => {
    const message = await parseMessage(buildMessage(['Subject: =?iso-8859-2?Q?=A3=F3d=BC?=']));
    expect(message.subject).toBe('Łódź');
  });

  test('decodes the charset of the body', async () => {
    const rawMessage = buildMessage(['Content-Type: text/plain; charset=koi8-r'], '\xde\xc1\xca');
    expect((await parseMessage(rawMessage)).text).toBe('чай');
  });

  test.each(['windows-1252', 'iso-8859-1'])(
    'keeps the euro sign and curly quotes of a message labelled %s',
    async (charset) => {
      const headers = [
        `Subject: =?${charset}?Q?Kim=92s_quote?=`,
        `Content-Type: text/plain; charset=${charset}`,
      ];
      expect(await parseMessage(buildMessage(headers, '\x93\x80400\x94'))).toMatchObject({
        subject: 'Kim’s quote',
        text: '“€400”',
      });
    }
  );

  test('gives an unnamed file the extension of its type', async () => {
    const part = buildMessage(['Content-Type: text/calendar; method=REQUEST'], 'BEGIN:VCALENDAR');
    const message = await parseMessage(
      buildMessage(['Content-Type: multipart/mixed; boundary=b'], `--b\r\n${part}\r\n--b--`)
    );
    expect(message.files).toMatchObject([{ fileName: 'invitation.ics' }]);
  });

  test('reads HTML-only mail as text, with its links and without its styles', async () => {
    const html =
      '<title>Mail</title><style>p{margin:0}</style><h1>Plan</h1><p>See <a href="https://example.org/a">this</a></p>';
    const message = await parseMessage(buildMessage(['Content-Type: text/html'], html));
    expect(message.text).toBe('Plan\n\nSee this (https://example.org/a)');
  });

  test.each(['inline', 'attachment'])(
    'uses a message forwarded as %s as the text',
    async (disposition) => {
      const original = buildMessage(
        ['From: Kim <kim@example.org>', 'Subject: Quote'],
        'It is 400.'
      );
      const message = await parseMessage(
        buildForward([`Content-Disposition: ${disposition}`], original)
      );
      expect(message.text).toBe('**Forwarded message**\nFrom: Kim\nSubject: Quote\n\nIt is 400.');
    }
  );

  test.each(['kim@example.org', '"kim@example.org" <kim@example.org>'])(
    'writes no address for a forwarded message from %s',
    async (sender) => {
      const message = await parseMessage(buildForward([], buildMessage([`From: ${sender}`])));
      expect(message.text).toBe('**Forwarded message**\nFrom: kim\n\nBody');
    }
  );

  test.each([
    ['Auto-Submitted: auto-replied', true],
    ['Content-Type: multipart/report; boundary=b', true],
    ['From: MAILER-DAEMON@example.org', true],
    ['X-Autoreply: yes', true],
    ['Auto-Submitted: auto-generated', false],
    ['X-Auto-Response-Suppress: All', false],
    ['Precedence: bulk', false],
  ])('with "%s", isAutomaticResponse is %s', async (header, expected) => {
    expect((await parseMessage(buildMessage([header]))).isAutomaticResponse).toBe(expected);
  });

  test.each([
    ['a reply', ['Subject: Réponse automatique : Devis', 'X-Auto-Response-Suppress: All'], true],
    ['a forward', ['Subject: TR: Devis'], false],
    ['a redirect', ['Resent-From: <kim@example.org>', 'X-Auto-Response-Suppress: All'], false],
  ])(
    'for %s by an Exchange rule, with %j, isAutomaticResponse is %s',
    async (_kind, headers, expected) => {
      const rawMessage = buildMessage([
        'Auto-Submitted: auto-generated',
        'X-MS-Exchange-Inbox-Rules-Loop: kim@example.org',
        ...headers,
      ]);
      expect((await parseMessage(rawMessage)).isAutomaticResponse).toBe(expected);
    }
  );

  test('accepts mail that Exchange passed on without generating it', async () => {
    const rawMessage = buildMessage([
      'X-MS-Exchange-Inbox-Rules-Loop: kim@example.org',
      'X-Auto-Response-Suppress: All',
    ]);
    expect((await parseMessage(rawMessage)).isAutomaticResponse).toBe(false);
  });

  test('gives a retry without Message-ID the same fingerprint', async () => {
    const first = await parseMessage(buildMessage(['Received: from a', 'Subject: Hi']));
    const retry = await parseMessage(buildMessage(['Received: from b', 'Subject: Hi']));
    expect(retry.fingerprint).toBe(first.fingerprint);
  });

  test('distinguishes messages that reuse a Message-ID', async () => {
    const first = await parseMessage(buildMessage(['Message-ID: <1@example.org>'], 'One'));
    const second = await parseMessage(buildMessage(['Message-ID: <1@example.org>'], 'Two'));
    expect(second.fingerprint).not.toBe(first.fingerprint);
  });
});
