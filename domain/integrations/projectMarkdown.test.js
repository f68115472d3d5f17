import { formatProjectMarkdown } from './projectMarkdown.js';

test('formatProjectMarkdown writes a checklist for each quadrant, with titles as literal text', () => {
  const sections = [
    {
      name: 'Do first',
      description: 'Urgent & Important',
      items: [{ title: 'Fix <b> *now*', details: 'Ann' }],
    },
    { name: 'Later', description: 'Neither', items: [] },
  ];
  expect(
    formatProjectMarkdown({ title: 'Launch', emptyText: 'No open tasks', sections }).split('\n\n')
  ).toEqual([
    '# Launch',
    '## Do first (Urgent & Important)',
    '- [ ] Fix \\<b\\> \\*now\\* (Ann)',
    '## Later (Neither)',
    '_No open tasks_\n',
  ]);
});
