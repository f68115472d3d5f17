import { foldText } from '../search/foldText.js';

/** Reduces a column name or keyword to its letters and digits, without case or accents. */
export function toKeyword(text) {
  return foldText(text).replace(/[^\p{L}\p{N}%]/gu, '');
}

/** `entries` pairs a value with its comma-separated names. Returns `find(text)`. */
function createLookup(entries) {
  const valuesByKeyword = new Map(
    entries.flatMap(([value, names]) => names.split(',').map((name) => [toKeyword(name), value]))
  );
  return (text) => valuesByKeyword.get(toKeyword(text));
}

export const findQuadrant = createLookup([
  [1, 'urgent, high, highest, very high, critical, do first, 1, p0, p1, q1'],
  [1, 'hoch, haute, alta'],
  [2, 'important, medium, normal, schedule, 2, p2, q2'],
  [3, 'delegate, 3, p3, q3'],
  [4, 'low, lowest, very low, later, 4, p4, q4, niedrig, basse, baja'],
]);

const findStatusByWord = createLookup([
  ['open', 'open, to do, not started, new, backlog, pending, incomplete, not done, no, n, false'],
  ['in_progress', 'in progress, in process, doing, started, active, ongoing, in review'],
  ['done', 'done, complete, completed, finished, closed, resolved, yes, y, true, x, erledigt'],
  // Excel writes TRUE and FALSE in its own language.
  ['open', 'falsch, faux, falso, nein, non, offen'],
  ['done', 'wahr, vrai, verdadero, ja, oui, sí, terminé'],
]);

/** The status that a word, a check mark or a percentage stands for, or undefined. */
export function findStatus(text) {
  if (/^[✓✔✅☑]/u.test(text) || /^(1([.,]0+)?|100([.,]0+)? ?%?)$/.test(text)) return 'done';
  if (/^\d{1,2}([.,]\d+)? ?%?$/.test(text)) return /[1-9]/.test(text) ? 'in_progress' : 'open';
  return findStatusByWord(text);
}

export const findColumnField = createLookup([
  ['title', 'title, name, task, tasks, task name, task title, subject, summary, content, item'],
  ['title', 'to do, action, action item, card name, titel, aufgabe, titre, tâche, tarea, título'],
  ['notes', 'notes, note, description, details, notizen, beschreibung, notas, descripción'],
  ['priority', 'priority, quadrant, importance, priorität, priorité, prioridad'],
  ['status', 'status, state, progress, done, complete, completed, % complete, statut, estado'],
  ['status', 'erledigt, terminé, completado'],
  ['due', 'due, due date, due day, due on, due by, deadline, date, end date, finish'],
  ['due', 'fällig, fällig am, fälligkeit, datum, échéance, date limite, fecha, fecha límite'],
  ['start', 'start, start date, start on, starts'],
  ['completedAt', 'completed at, completed on, completed date, date completed, completed time'],
  ['createdAt', 'created, created at, created on, created date, date created, created time'],
  ['assignee', 'assignee, assigned to, owner, responsible, who, zuständig, responsable'],
  ['assigneeEmail', 'assignee email, owner email'],
  ['tags', 'tags, tag, labels, label, categories, category'],
  ['project', 'project, projects, project name, list name, projekt, projet, proyecto'],
  ['checklist', 'checklist, checklist items, subtasks'],
  ['comments', 'comments, comment'],
  ['repeat', 'repeat, repeats, recurrence'],
  ['key', 'id, task id, issue id, key'],
  ['parent', 'parent, parent task, parent id'],
  ['blockedBy', 'blocked by, blocked by (dependencies), depends on, waits on'],
  ['blocking', 'blocking (dependencies)'],
]);
