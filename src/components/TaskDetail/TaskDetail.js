import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { isLive, isRestorable } from '../../../domain/tasks/states';
import { useNow } from '../../hooks/data/useNow';
import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { useRow } from '../../hooks/data/useRow';
import { useLeaveLostTask } from '../../hooks/teams/useLeaveLostTask';
import { spacing } from '../../theme/tokens';
import { AttachChip } from '../Attachments/AttachButtons';
import { AttachmentList } from '../Attachments/AttachmentList';
import { FileDropZone } from '../Attachments/FileDropZone';
import { UrgencyNotice } from '../Coaching/UrgencyNotice';
import { CommentComposer } from '../Comments/CommentComposer';
import { AddLinkChip } from '../Documents/AddLinkChip';
import { DocumentLinks } from '../Documents/DocumentLinks';
import { WaitsOnChip, WaitsOnField } from '../Gantt/WaitsOnField';
import { RepeatField } from '../Repeat/RepeatField';
import { ChipRow } from '../ui/ChipRow';
import { KeyboardAwareScrollView } from '../ui/keyboard';
import { Screen } from '../ui/Screen';
import { Checklist, ChecklistChip } from './Checklist';
import { StartDateChip } from './StartDateChip';
import { TagChips } from './TagChips';
import { TaskActivity } from './TaskActivity';
import { TaskFields } from './TaskFields';
import { TaskHeader } from './TaskHeader';
import { TaskNotes } from './TaskNotes';
import { TaskNotices } from './TaskNotices';
import { TaskTitle } from './TaskTitle';
import { TaskUnavailable } from './TaskUnavailable';

// Room for the comment composer and the notes toolbar between the cursor and the keyboard.
const KEYBOARD_CLEARANCE = 128;

function TaskSections({ task, tab, onChangeTab, onClose, isPane }) {
  const { project, canEdit: canEditProject } = useProjectAccess(task.projectId);
  const [editedCommentId, setEditedCommentId] = useState(null);
  const [isChecklistStarted, setIsChecklistStarted] = useState(false);
  const scrollRef = useRef(null);

  const canEdit = canEditProject && isLive(task);
  const hasChecklist = isChecklistStarted || Object.keys(task.checklist).length > 0;
  const sectionProps = { task, project, canEdit };

  const composer = canEdit && tab === 'comments' && (
    <CommentComposer
      {...sectionProps}
      editedCommentId={editedCommentId}
      onEndEditing={() => setEditedCommentId(null)}
      onPosted={() => requestAnimationFrame(() => scrollRef.current?.scrollToEnd())}
    />
  );

  return (
    <FileDropZone taskId={task.id} isEnabled={canEdit}>
      <Screen
        header={<TaskHeader {...sectionProps} onClose={onClose} isPane={isPane} />}
        footer={composer}>
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.sections}>
          <TaskNotices task={task} />
          <TaskTitle {...sectionProps} />
          <UrgencyNotice task={task} />
          <TaskFields {...sectionProps} />
          <ChipRow>
            <StartDateChip {...sectionProps} />
            <RepeatField {...sectionProps} />
            <TagChips {...sectionProps} />
          </ChipRow>
          <TaskNotes {...sectionProps} />
          {hasChecklist && <Checklist {...sectionProps} autoFocus={isChecklistStarted} />}
          <DocumentLinks {...sectionProps} />
          <AttachmentList {...sectionProps} />
          <WaitsOnField {...sectionProps} />
          {canEdit && (
            <ChipRow>
              {!hasChecklist && <ChecklistChip onPress={() => setIsChecklistStarted(true)} />}
              <AttachChip taskId={task.id} />
              <AddLinkChip task={task} />
              <WaitsOnChip {...sectionProps} />
            </ChipRow>
          )}
          <TaskActivity
            {...sectionProps}
            tab={tab}
            onChangeTab={onChangeTab}
            onEditComment={setEditedCommentId}
          />
        </KeyboardAwareScrollView>
      </Screen>
    </FileDropZone>
  );
}

/**
 * One task in full: as a screen, or with `isPane` beside a list.
 * `tab` is a route parameter, so that a reload keeps it: 'history', or else the comments.
 */
export function TaskDetail({ taskId, tab, onChangeTab, onClose, isPane = false }) {
  const task = useRow('task', taskId);
  const project = useRow('project', task?.projectId);
  useLeaveLostTask(task);
  const now = useNow();

  if (!project || !(isLive(task) || isRestorable(task, now))) {
    return <TaskUnavailable onClose={onClose} isPane={isPane} />;
  }
  // The key ends one task's drafts before the next task's begin.
  return (
    <TaskSections
      key={taskId}
      task={task}
      tab={tab === 'history' ? tab : 'comments'}
      onChangeTab={onChangeTab}
      onClose={onClose}
      isPane={isPane}
    />
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
