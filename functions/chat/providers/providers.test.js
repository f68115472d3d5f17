import { createHmac } from 'node:crypto';

import { PROVIDERS } from './index.js';

const { slack, mattermost, teams } = PROVIDERS;
const MARKUP = '<!channel> @channel *a* [b](https://example.org) & c';
const MESSAGE = [[{ text: MARKUP }]];

describe('slack', () => {
  const signature = createHmac('sha256', 'secret').update('v0:1000:text=list').digest('hex');
  const request = {
    headers: { 'x-slack-request-timestamp': '1000', 'x-slack-signature': `v0=${signature}` },
    rawBody: Buffer.from('text=list'),
  };

  test('accepts a signature for five minutes', () => {
    expect(slack.isAuthentic(request, 'secret', 1_300_000)).toBe(true);
    expect(slack.isAuthentic(request, 'secret', 1_300_001)).toBe(false);
  });

  test('rejects an altered body', () => {
    expect(
      slack.isAuthentic({ ...request, rawBody: Buffer.from('text=help') }, 'secret', 1_000_000)
    ).toBe(false);
  });

  test('decodes the entities in a command', () => {
    const rawBody = Buffer.from(
      new URLSearchParams({ text: 'add Q&amp;A &lt;draft&gt;' }).toString()
    );
    expect(slack.parseRequest({ rawBody }).text).toBe('add Q&A <draft>');
  });

  test.each([
    ['<@U012AB|kim>', '@kim'],
    ['<#C012AB|launch>', '#launch'],
    ['<mailto:kim@example.org|kim@example.org>', 'kim@example.org'],
    ['<https://example.org/?a=1&amp;b=2>', 'https://example.org/?a=1&b=2'],
    ['<https://example.org/1|the brief>', 'the brief https://example.org/1'],
  ])('reads the reference %s as %s', (text, expected) => {
    const rawBody = Buffer.from(new URLSearchParams({ text }).toString());
    expect(slack.parseRequest({ rawBody }).text).toBe(expected);
  });

  test('escapes control characters in the preview text', () => {
    expect(slack.formatPost(MESSAGE).text).toBe(
      '&lt;!channel&gt; @channel *a* [b](https://example.org) &amp; c'
    );
  });
});

test('mattermost escapes Markdown and defuses mentions', () => {
  expect(mattermost.formatPost(MESSAGE).text).toBe(
    '\\<!channel\\> @\u200Bchannel \\*a\\* \\[b\\](https://example.org) & c'
  );
});

describe('teams', () => {
  test('drops the mention of the bot and keeps the mention of a person', async () => {
    const text = '<p><at>Tasks</at>&nbsp;add Q&amp;A <at>Kim</at></p>\n';
    const command = await teams.parseRequest({ body: { text } });
    expect([command.trigger, command.text.trim()]).toEqual(['@Tasks', 'add Q&A @Kim']);
  });

  test('sends text as a TextRun, which has no markup', () => {
    const [{ content }] = teams.formatPost(MESSAGE).attachments;
    expect(content.body).toEqual([
      { type: 'RichTextBlock', inlines: [{ type: 'TextRun', text: MARKUP }] },
    ]);
  });
});
