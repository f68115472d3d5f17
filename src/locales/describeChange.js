import { formatDateTimeWithYear, formatDay } from './format';
import { i18n } from './i18n';

const t = i18n.getFixedT(null, 'sync');

const describeText = (text) => text;
const describeField = (field, value) => t(`change.${field}`, { value: value ?? t('change.none') });

// In display order. A describer returns one line or a list of lines.
const FIELD_DESCRIBERS = {
  title: describeText,
  name: describeText,
  displayName: describeText,
  body: describeText,
  notes: (notes) => notes || describeField('notes', null),
  checklist: (items) => Object.values(items).map((item) => item?.text ?? t('change.checklist')),
  tags: (tags) =>
    Object.keys(tags).map((tag) => describeField(tags[tag] ? 'tagAdded' : 'tagRemoved', tag)),
  quadrantNames: (names) => Object.values(names),
  quadrant: (quadrant) => describeField('quadrant', t(`quadrants.${quadrant}.name`)),
  status: (status) => describeField('status', t(`status.${status}`)),
  ownerId: (ownerId, { members }) =>
    describeField(
      'owner',
      ownerId && (members?.[ownerId]?.displayName ?? t('change.formerMember'))
    ),
  startDate: (day) => describeField('startDate', day && formatDay(day, 'withYear')),
  dueDay: (day) => describeField('deadline', day && formatDay(day, 'withYear')),
  deadline: (instant, { timeZone }) =>
    describeField('deadline', instant && formatDateTimeWithYear(instant, timeZone)),
  repeat: () => t('change.repeat'),
  deleted: (isDeleted) => t(isDeleted ? 'change.deleted' : 'change.restored'),
};

/** Returns all that the user entered in `change` as text. `context` is `{ members, timeZone }`. */
export function describeChange({ kind, payload }, context) {
  const lines = Object.entries(FIELD_DESCRIBERS)
    .filter(([field]) => (kind === 'create' ? payload[field] : field in payload))
    .flatMap(([field, describeValue]) => describeValue(payload[field], context));
  return (
    lines.filter(Boolean).join('\n') ||
    t('position' in payload ? 'change.position' : 'change.other')
  );
}
