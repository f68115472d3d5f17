import { planFile, planFirstTask } from '../support/imports.js';

describe('completion', () => {
  test.each([
    ['Subject,% Complete\nPlan,1.000'],
    ['Task;% Complete\nPlan;100,00%'],
    ['Subject,% Complete,Status\nPlan,0.500,Completed'],
    ['Aufgabe;Erledigt\nPlan;WAHR'],
  ])('%j is done', async (text) => {
    expect((await planFirstTask(text)).status).toBe('done');
  });

  test('Outlook’s "None" is an empty date', async () => {
    expect(await planFile('Subject,Due Date,Date Completed\nPlan,None,None')).toMatchObject({
      tasks: [{ status: 'open', notes: '' }],
      warnings: [],
    });
  });
});

describe('dates', () => {
  const planDueDate = (text) => planFile(`Title,Due\nPlan,"${text}"`);

  test.each(['5 März 2027', '5 mars 2027', '5 de marzo de 2027', '2027年3月5日'])(
    '%s is 5 March',
    async (text) => {
      expect((await planDueDate(text)).tasks).toMatchObject([{ dueDay: '2027-03-05' }]);
    }
  );

  test.each(['05.03.2027 14.30', '5 mars 2027 14h30', 'March 5, 2027 3:30 PM (GMT+1)'])(
    '%s is 14:30 UTC on 5 March',
    async (text) => {
      const { tasks } = await planDueDate(text);
      expect(tasks).toMatchObject([{ deadline: Date.parse('2027-03-05T14:30Z') }]);
    }
  );

  test.each(['05/03/2027 14:30 CET', 'Mar 5 - Mar 9, 2027'])(
    '%s is reported and kept whole, not read in part',
    async (text) => {
      expect(await planDueDate(text)).toMatchObject({
        tasks: [{ dueDay: null, notes: `- Due: ${text}` }],
        warnings: [{ reason: 'unreadable_date' }],
      });
    }
  );

  test.each([
    ['every 14 Mar', '2027-03-14'],
    ['every jan 2', '2028-01-02'],
  ])('Todoist’s "%s" repeats yearly from %s', async (text, dueDay) => {
    const task = await planFirstTask(`TYPE,CONTENT,DATE\ntask,Renew,${text}`);
    expect(task).toMatchObject({ dueDay, repeat: { unit: 'year', interval: 1 } });
  });
});

test('a TSV file without quoting keeps a title’s quotation marks', async () => {
  const { tasks } = await planFile('Task\tNotes\n"Big" idea\tFirst\nPlan\tSecond');
  expect(tasks).toMatchObject([{ title: '"Big" idea' }, { title: 'Plan' }]);
});

test('a first row with a priority is a task, not a header', async () => {
  const { tasks } = await planFile('Buy milk,High\nCall Kim,Low');
  expect(tasks).toMatchObject([{ title: 'Buy milk' }, { title: 'Call Kim' }]);
});

test('a sub-task listed before its ancestors goes into their project', async () => {
  const { projects } = await planFile(
    [
      'Name,Due Date,Projects,Parent task',
      'Grandchild,2027-03-01,,Child',
      'Child,2027-03-02,,Root',
      'Root,,Hiring,',
    ].join('\n')
  );
  expect(projects.map(({ name, tasks }) => [name, tasks.length])).toEqual([['Hiring', 3]]);
});

describe('Trello actions with text', () => {
  const planAction = (action) =>
    planFile(JSON.stringify({ cards: [{ id: 'c1', name: 'Plan' }], actions: [action] }));

  test.each(['copyCommentCard', 'unknownType'])('%s becomes a comment', async (type) => {
    const { tasks } = await planAction({ type, data: { text: 'Agreed', card: { id: 'c1' } } });
    expect(tasks[0].comments).toMatchObject([{ body: 'Agreed' }]);
  });

  test('a comment on a card that is not in the file is reported', async () => {
    const data = { text: 'Agreed', card: { id: 'c2' } };
    const { warnings } = await planAction({ type: 'commentCard', data });
    expect(warnings).toMatchObject([{ reason: 'comment_omitted', value: 'Agreed' }]);
  });
});

test.each([
  ['Read [the brief](https://a.test/b) @work', 'Read the brief', '- Link: https://a.test/b'],
  ['[[Draft] Plan](https://a.test/P_(1))', '[Draft] Plan', '- Link: https://a.test/P_(1)'],
  ['[A](https://a.test) or [B](b.test)', 'A or B', '- Link: https://a.test\n- Link: b.test'],
  ['Fix handlers[0](event)', 'Fix handlers[0](event)', ''],
])('the Todoist content %j has the title %j and the notes %j', async (content, title, notes) => {
  expect(await planFirstTask(`TYPE,CONTENT\ntask,${content}`)).toMatchObject({ title, notes });
});
