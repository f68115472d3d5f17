import fc from 'fast-check';

import { parseCommand } from '../../domain/integrations/chatRules.js';
import { getMailTaskText } from '../../domain/integrations/mailText.js';
import { parseQuickAdd, toTaskFields } from '../../domain/quickAdd/parseQuickAdd.js';
import { splitByTokens } from '../../domain/quickAdd/tokenizer.js';
import { fitTaskText } from '../../domain/tasks/fitTaskText.js';
import { findLinks, parseMarkdown } from '../../domain/text/markdown.js';
import { PROVIDERS } from '../../functions/chat/providers/index.js';
import { parseMessage } from '../../functions/emailIn/parseMessage.js';
import { assertProperty, chatText, notesText, quickAddText, rawMail } from '../support/fuzz.js';
import { createMemoryServer } from '../support/sync/memoryServer.js';

const NOW = Date.parse('2027-01-07T09:00Z');
const RUN_COUNT = 200;

/** Resolves to the refusals of creating a task with `fields` and then completing it. */
async function listRefusals(fields) {
  const server = createMemoryServer(() => NOW);
  server.addUser('kim');
  server.addProject('launch', 'kim');
  const { title, notes } = fitTaskText(fields);
  const target = { entity: 'task', entityId: 'task', deviceId: 'phone', createdAt: NOW };
  const changes = [
    { ...target, kind: 'create', payload: { ...fields, title, notes, projectId: 'launch' } },
    { ...target, kind: 'update', payload: { status: 'done' } },
  ];
  return (await server.applyChanges(changes, 'kim')).results.filter(({ refusal }) => refusal);
}

describe('quick add', () => {
  const nonBlankText = quickAddText.filter((text) => text.trim() !== '');
  const parseText = (text) =>
    parseQuickAdd(text, {
      now: NOW,
      timeZone: 'Europe/Berlin',
      userId: 'kim',
      members: [{ id: 'kim', displayName: 'Kim İnce' }],
      projects: [{ id: 'launch', name: 'Launch' }],
    });

  test('gives a task that can be created and completed', () =>
    assertProperty(
      fc.asyncProperty(nonBlankText, async (text) => {
        expect(await listRefusals(toTaskFields(parseText(text)))).toEqual([]);
      }),
      RUN_COUNT
    ));

  test('gives tokens that do not overlap', () =>
    assertProperty(
      fc.property(nonBlankText, (text) => {
        const segments = splitByTokens(text, parseText(text).tokens);
        expect(segments.map((segment) => segment.text).join('')).toBe(text);
      }),
      RUN_COUNT
    ));
});

describe('notes', () => {
  const countWords = (text) => text.split('word').length - 1;
  // A link's target and a code block's language are markup, which is not shown.
  const hasHiddenMarkup = (text) => /\]\(|\]:|```|~~~/.test(text);

  test('show every word', () =>
    assertProperty(
      fc.property(notesText, (text) => {
        const spans = parseMarkdown(text).flatMap((block) => block.spans);
        fc.pre(!hasHiddenMarkup(text));
        expect(countWords(spans.map((span) => span.text).join(''))).toBe(countWords(text));
      }),
      RUN_COUNT
    ));

  test('link only to web pages and mail addresses', () =>
    assertProperty(
      fc.property(notesText, (text) => {
        expect(findLinks(text).filter((href) => !/^(https?|mailto):/.test(href))).toEqual([]);
      }),
      RUN_COUNT
    ));
});

describe('chat', () => {
  test('any Teams message gives a known command', () =>
    assertProperty(
      fc.asyncProperty(chatText, async (text) => {
        const request = await PROVIDERS.teams.parseRequest({ body: { text } });
        expect(['add', 'done', 'list', 'link', 'help']).toContain(parseCommand(request.text).verb);
      }),
      RUN_COUNT
    ));

  test.each([
    ['slack', /<!here>/],
    ['mattermost', /@channel/],
  ])('text that is posted to %s mentions nobody', (provider, mentionPattern) =>
    assertProperty(
      fc.property(chatText, (text) => {
        expect(PROVIDERS[provider].formatPost([[{ text }]]).text).not.toMatch(mentionPattern);
      }),
      RUN_COUNT
    )
  );
});

test('any mail gives a task that can be created', () =>
  assertProperty(
    fc.asyncProperty(rawMail, async (mail) => {
      expect(await listRefusals(getMailTaskText(await parseMessage(mail)))).toEqual([]);
    }),
    RUN_COUNT
  ));
