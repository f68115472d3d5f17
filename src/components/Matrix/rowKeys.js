import { findNeighbour } from '../../../domain/matrix/neighbours';
import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { getKeyName } from '../../services/keyNames';

const DIRECTIONS = { ArrowUp: 'up', ArrowDown: 'down', ArrowLeft: 'left', ArrowRight: 'right' };

/** Returns `{ run, moveFocus }` for a key that edits `task`, or undefined for any other key. */
function findEditCommand(event, task, { actions, registry }) {
  const key = getKeyName(event);
  if (event.altKey) {
    const run = { ArrowUp: actions.moveUp, ArrowDown: actions.moveDown }[key];
    return run && { run, moveFocus: () => registry.requestFocus(task.id) };
  }

  const quadrant = QUADRANTS.find((value) => String(value) === key);
  if (quadrant) {
    return {
      run: () => actions.moveToQuadrant(task, quadrant),
      moveFocus: () => registry.requestFocusAfterMove(task, quadrant),
    };
  }

  const moveFocus = registry.requestNeighbourFocus;
  return {
    c: { run: actions.toggleDone, moveFocus },
    Delete: { run: actions.deleteTask, moveFocus },
    Backspace: { run: actions.deleteTask, moveFocus },
    m: { run: actions.openMenu },
    x: actions.toggleSelected && { run: actions.toggleSelected },
  }[key];
}

function findFocusCommand({ key, altKey }, task, registry) {
  if (altKey || !DIRECTIONS[key]) return undefined;
  const neighbour = findNeighbour(task, DIRECTIONS[key], registry.getTasks);
  return { moveFocus: neighbour && (() => registry.requestFocus(neighbour.id)) };
}

/** Handles a key press on the focused row of `task`. */
export function handleRowKey(event, task, { actions, registry, canEdit }) {
  if (event.ctrlKey || event.metaKey) return;
  const command =
    findFocusCommand(event, task, registry) ??
    (canEdit && findEditCommand(event, task, { actions, registry }));
  if (!command) return;

  event.preventDefault();
  command.moveFocus?.(task);
  command.run?.(task);
}
