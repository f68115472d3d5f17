import { useAccount } from '../../hooks/data/useAccount';
import { ScreenHeader } from '../ui/ScreenHeader';
import { PaneHeader } from './PaneHeader';
import { SaveStatus } from './SaveStatus';
import { TaskMenuButton } from './TaskMenuButton';

export function TaskHeader({ task, project, canEdit, onClose, isPane }) {
  const { isClient } = useAccount();
  const saveStatus = canEdit && <SaveStatus />;
  const menuButton = !task.deletedAt && !isClient && (
    <TaskMenuButton task={task} project={project} onDeleted={onClose} />
  );

  if (isPane) {
    return (
      <PaneHeader actions={menuButton} onClose={onClose}>
        {saveStatus}
      </PaneHeader>
    );
  }
  return (
    <ScreenHeader
      hasBack
      isCompact
      onBack={() => onClose()}
      title={project.name}
      documentTitle={task.title}
      actions={
        <>
          {saveStatus}
          {menuButton}
        </>
      }
    />
  );
}
