import { describeChannelEvents, getChannelEvent } from './channelEvents.js';

const TASK = {
  id: 't1',
  title: 'Ship',
  status: 'open',
  ownerId: null,
  updatedBy: 'ann',
  version: 1,
};

test.each([
  ['creation', undefined, TASK, 'added'],
  ['completion', TASK, { ...TASK, status: 'done' }, 'completed'],
  ['assignment', TASK, { ...TASK, ownerId: 'bo' }, 'assigned'],
  ['a rename', TASK, { ...TASK, title: 'Ship it' }, undefined],
  ['an import', undefined, { ...TASK, importId: 'i1' }, undefined],
])('getChannelEvent classifies %s', (_name, before, after, expected) => {
  expect(getChannelEvent(before, after)?.type).toBe(expected);
});

test('describeChannelEvents summarises the tail of a bulk edit', () => {
  const events = Array(40).fill(getChannelEvent(undefined, TASK));
  const message = describeChannelEvents(events, { project: { name: 'Launch', members: {} } });
  expect(message.at(-1)).toEqual([{ text: '…and 25 more' }]);
});
