import { buildTaskMailtoUrl } from './mailtoUrl.js';

const TASK = { title: 'Ship', details: 'Launch', notes: '', taskUrl: 'https://app.test/tasks/t1' };

describe('buildTaskMailtoUrl', () => {
  test('lets no title add a header', () => {
    const { searchParams } = new URL(buildTaskMailtoUrl({ ...TASK, title: 'A&bcc=x@example.org' }));
    expect([...searchParams.keys()]).toEqual(['subject', 'body']);
  });

  test('shortens long notes and keeps the link', () => {
    const url = buildTaskMailtoUrl({ ...TASK, notes: '报告🎉'.repeat(4000) });
    expect(url.length).toBeLessThanOrEqual(2000);
    expect(new URL(url).searchParams.get('body')).toMatch(
      /…\r\n\r\nhttps:\/\/app.test\/tasks\/t1$/
    );
  });
});
