import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { i18n } from '../../locales/i18n';

// Shared by all rows: `useTranslation` is slow to mount.
const t = i18n.getFixedT(null, 'matrix');

/** The props that give VoiceOver and TalkBack users actions in place of dragging. */
export function getAccessibilityActionProps(task, { actions, getQuadrantName }) {
  const quadrantActions = QUADRANTS.filter((quadrant) => quadrant !== task.quadrant).map(
    (quadrant) => ({
      name: `moveToQuadrant${quadrant}`,
      label: t('moveToNamed', { name: getQuadrantName(quadrant) }),
      run: () => actions.moveToQuadrant(task, quadrant),
    })
  );
  const rowActions = [
    ...quadrantActions,
    { name: 'moveUp', label: t('menu.moveUp'), run: () => actions.moveUp(task) },
    { name: 'moveDown', label: t('menu.moveDown'), run: () => actions.moveDown(task) },
    { name: 'openMenu', label: t('menu.open'), run: () => actions.openMenu(task) },
  ];

  return {
    accessibilityActions: rowActions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      rowActions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };
}
