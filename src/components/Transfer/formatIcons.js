export const FORMAT_ICONS = {
  todoist: 'layers',
  ticktick: 'check-circle',
  asana: 'users',
  trello: 'trello',
  icalendar: 'calendar',
  spreadsheet: 'file-text',
  fourmost: 'grid',
};
