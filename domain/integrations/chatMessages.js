import { formatContext } from '../notifications/messages.js';
import { getTaskUrl } from './taskLinks.js';

// Each function returns a chat message: a list of lines, each a list of { text, url?, isCode? }.
// `trigger` is what the sender types to address the bot, such as "/fourmost".

const REFUSAL_TEXTS = {
  not_linked:
    'Link your account first: in Fourmost, open Settings › Integrations, choose this chat app and select “Link my account”.',
  invalid_link_code:
    'That code is wrong, used or expired. Get a new one in Settings › Integrations.',
  too_many_requests: 'That was too many commands. Try again in a minute.',
  read_only: 'You can view that project, but not change it.',
  over_member_limit: 'That project is read-only for you until its team is on Pro again.',
  too_many_items: 'That is more tags than a task can have.',
};

const toCommandSpan = (trigger, command) => ({ text: `${trigger} ${command}`, isCode: true });

function describeTask(prefix, task, { projects, appUrl, reader }) {
  const project = projects.find(({ id }) => id === task.projectId);
  return [
    { text: `${prefix} ` },
    { text: task.title, url: getTaskUrl(appUrl, task.id) },
    { text: ` · ${formatContext(task, project, reader)}` },
  ];
}

function describeNumberedTasks(heading, tasks, context) {
  return [
    [{ text: heading }],
    ...tasks.map((task, index) => describeTask(`${index + 1} ·`, task, context)),
    [{ text: 'Complete one with ' }, toCommandSpan(context.trigger, 'done 1')],
  ];
}

export function describeHelp({ trigger }) {
  const commands = [
    [
      'add Send the contract friday 3pm +launch !1',
      'adds a task; date, +project, @owner, #tag and !quadrant are optional',
    ],
    ['list', 'shows your next tasks'],
    ['done 2', 'completes a task, by its number in the list or by words from its title'],
    ['link CODE', 'links your account, with a code from Settings › Integrations'],
  ];
  return commands.map(([command, text]) => [toCommandSpan(trigger, command), { text: ` ${text}` }]);
}

export function describeLinked(context) {
  if (context.isReplyPublic)
    return [[{ text: 'Go back to Fourmost and confirm that this is you.' }]];
  return [[{ text: 'Your Fourmost account is linked.' }], ...describeHelp(context).slice(0, -1)];
}

export function describeAdded(task, context) {
  return [describeTask('Added', task, context)];
}

export function describeAddedPrivately() {
  return [[{ text: 'Added. The task is in a project that is not shown in this chat.' }]];
}

export function describeCompleted(task, context) {
  return [describeTask('Completed', task, context)];
}

export function describeList(tasks, context) {
  const scope = context.isPartial ? ' in this team’s shared projects' : '';
  if (tasks.length === 0) return [[{ text: `You have no open tasks${scope}.` }]];
  return describeNumberedTasks(`Your next tasks${scope}:`, tasks, context);
}

export function describeAmbiguousMatch(tasks, context) {
  return describeNumberedTasks('More than one task matches:', tasks, context);
}

export function describeNoMatch({ trigger }) {
  return [
    [{ text: 'None of your open tasks matches. See them with ' }, toCommandSpan(trigger, 'list')],
  ];
}

export function describeRefusal(reason) {
  return [[{ text: REFUSAL_TEXTS[reason] ?? 'Fourmost could not do that. Try it in the app.' }]];
}
