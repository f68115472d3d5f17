import { findNeighbour } from '../../../domain/matrix/neighbours';
import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { getKeyName } from '../../services/keyNames';

const DIRECTIONS = { ArrowUp: 'up', ArrowDown: 'down', ArrowLeft: 'left', ArrowRight: 'right' };

/** Returns `{ run, focusedTask }` for a key that edits `task`, or undefined for any other key. */
function findEditCommand(event, task, { actions, registry }) {
  const key = getKeyName(event);
  if (event.altKey) {
    const run = { ArrowUp: actions.moveUp, ArrowDown: actions.moveDown }[key];
    return run && { run, focusedTask: task };
  }

  const quadrant = QUADRANTS.find((value) => String(value) === key);
  if (quadrant) return { run: () => actions.moveToQuadrant(task, quadrant), focusedTask: task };

  const nextTask =
    findNeighbour(task, 'down', registry.getTasks) ?? findNeighbour(task, 'up', registry.getTasks);
  return {
    c: { run: actions.toggleDone, focusedTask: nextTask },
    Delete: { run: actions.deleteTask, focusedTask: nextTask },
    Backspace: { run: actions.deleteTask, focusedTask: nextTask },
    m: { run: actions.openMenu },
    x: actions.toggleSelected && { run: actions.toggleSelected },
  }[key];
}

function findFocusCommand({ key, altKey }, task, registry) {
  if (altKey || !DIRECTIONS[key]) return undefined;
  return { focusedTask: findNeighbour(task, DIRECTIONS[key], registry.getTasks) };
}

/** Handles a key press on the focused row of `task`. */
export function handleRowKey(event, task, { actions, registry, canEdit }) {
  if (event.ctrlKey || event.metaKey) return;
  const command =
    findFocusCommand(event, task, registry) ??
    (canEdit && findEditCommand(event, task, { actions, registry }));
  if (!command) return;

  event.preventDefault();
  command.run?.(task);
  if (command.focusedTask) registry.requestFocus(command.focusedTask.id);
}
