import { findMemberId } from '../../domain/import/choices.js';
import { MAX_TOTAL_TEXT_LENGTH } from '../../domain/import/limits.js';
import { readLines } from '../../domain/import/readers/lines.js';
import { planFile, planFirstTask } from '../support/imports.js';

const listTitles = async (...parameters) =>
  (await planFile(...parameters)).tasks.map((task) => task.title);

describe('sub-tasks', () => {
  test('a child row before its parent joins the parent’s checklist', async () => {
    const { tasks } = await planFile('Title,Parent\nChild,Party\nParty,');
    expect(tasks).toMatchObject([{ title: 'Party', checklist: { item0: { text: 'Child' } } }]);
  });

  test('a child with a deadline stays a task, and each names the other', async () => {
    const { tasks } = await planFile('Title,Parent,Due\nChild,Party,2027-03-25\nParty,,');
    expect(tasks).toMatchObject([
      { title: 'Child', dueDay: '2027-03-25', notes: '- Sub-task of: Party' },
      { title: 'Party', notes: '- Sub-task: Child' },
    ]);
  });

  test('rows that name each other as parent are both kept', async () => {
    const { tasks } = await planFile('Title,Parent\nA,B\nB,A');
    expect(tasks).toMatchObject([{ title: 'A', checklist: { item0: { text: 'B' } } }]);
  });
});

describe('columns', () => {
  test('a known header with an unknown column is recognised, and read by name', async () => {
    const { source, tasks } = await planFile('PRIORITY,Cost,CONTENT,TYPE\n3,20,Plan,task');
    expect(source.format).toBe('todoist');
    expect(tasks).toMatchObject([{ title: 'Plan', quadrant: 3, notes: '- Cost: 20' }]);
  });

  test('the user’s mapping replaces the guess', async () => {
    const columns = [
      { name: 'Wat', field: 'title' },
      { name: 'Wanneer', field: 'due' },
    ];
    const task = await planFirstTask('Waar,Wat,Wanneer\nGent,Plan,2027-03-25', { columns });
    expect(task).toMatchObject({ title: 'Plan', dueDay: '2027-03-25', notes: '- Waar: Gent' });
  });

  test('a list without a header keeps its first line and its commas', async () => {
    expect(await listTitles('Buy milk, eggs\nCall Kim')).toEqual(['Buy milk, eggs', 'Call Kim']);
  });

  test('a row whose values resemble column names does not replace an unknown header', async () => {
    expect(await listTitles('Wat,Soort,Stand\nPlan,Bug,Open\nShip,Task,Done')).toEqual([
      'Plan',
      'Ship',
    ]);
  });

  test('an unknown header is split although some rows end in empty cells', async () => {
    expect(await listTitles('Wat;Waar\nPlan;Gent\nShip;')).toEqual(['Plan', 'Ship']);
  });

  test('a task number, a percentage and an unknown priority are kept in the notes', async () => {
    const { notes } = await planFirstTask('ID,Title,Progress,Priority\nOPS-7,Plan,40%,Someday');
    expect(notes).toBe('- Progress: 40%\n- Priority: Someday\n- Number: OPS-7');
  });

  test('a row of totals is not a task', async () => {
    expect(await listTitles('Title,Hours\nPlan,2\nTotal,2')).toEqual(['Plan']);
  });
});

describe('values that do not fit', () => {
  test('a warning has the line on which its row starts', async () => {
    const { warnings } = await planFile('Title,Notes,Due\nA,"one\ntwo",\n\nB,,2027-02-30');
    expect(warnings).toEqual([
      { line: 5, title: 'B', reason: 'unreadable_date', value: '2027-02-30' },
    ]);
  });

  test('a long title stands whole in the notes', async () => {
    const title = 'x'.repeat(600);
    expect((await planFirstTask(`Title\n${title}`)).notes).toBe(title);
  });

  test('long notes continue in comments', async () => {
    const notes = 'x'.repeat(25_000);
    const task = await planFirstTask(`Title,Notes\nPlan,${notes}`);
    expect(task.notes + task.comments.map(({ body }) => body).join('')).toBe(notes);
  });

  test('a tag that is too long goes to the notes', async () => {
    const tag = 'x'.repeat(41);
    expect(await planFirstTask(`Title,Tags\nPlan,a;${tag}`)).toMatchObject({
      tags: ['a'],
      notes: `- Tags: ${tag}`,
    });
  });
});

describe('pasted lines', () => {
  test('bullets, numbers and checkboxes are removed', () => {
    const { items } = readLines('- One\r\n\r\n2. Two\n* [x] Three\n-5 degrees');
    expect(items.map(({ title }) => title)).toEqual(['One', 'Two', 'Three', '-5 degrees']);
  });

  test('an indented line is a checklist item', () => {
    expect(readLines('  One\n    - [x] Step\n  Two').items).toMatchObject([
      { title: 'One', checklist: [{ text: 'Step', done: true }] },
      { title: 'Two' },
    ]);
  });
});

describe('findMemberId', () => {
  const members = [
    { id: 'first', displayName: 'Kim Lee', email: 'kim@example.com' },
    { id: 'second', displayName: 'Kim Lee', email: 'lee@example.com' },
  ];

  test('matches an address in any case', () => {
    expect(findMemberId({ name: 'Kim Lee', email: 'LEE@example.com' }, members)).toBe('second');
  });

  test('does not guess between members of one name', () => {
    expect(findMemberId({ name: 'Kim Lee', email: '' }, members)).toBeNull();
  });
});

describe('a small file is refused when its tasks would exceed the text limit', () => {
  const rowCount = 1000;
  const longText = 'x'.repeat(MAX_TOTAL_TEXT_LENGTH / rowCount);

  test.each([
    ['heading', `Title,Notes,${longText}\n${'Plan,Soon,Yes\n'.repeat(rowCount)}`],
    ['parent', `ID,Title,Parent,Due\n1,${longText},,\n${',Plan,1,2027-03-14\n'.repeat(rowCount)}`],
  ])('by repeating a %s', async (_source, text) => {
    await expect(planFile(text)).rejects.toMatchObject({ reason: 'too_much_text' });
  });
});
