import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isLive } from '../../../domain/tasks/states';
import { findMentionIds } from '../../../domain/text/mentions';
import { useEngine } from '../../hooks/data/useEngine';
import { useRow } from '../../hooks/data/useRow';
import { useStoredDraft } from '../../hooks/useStoredDraft';
import { spacing } from '../../theme/tokens';
import { Notice } from '../ui/Notice';
import { CommentInput } from './CommentInput';

const buildCommentFields = (body, project) => ({
  body,
  mentionIds: findMentionIds(body, project.members),
});

function NewCommentForm({ taskId, project, onPosted }) {
  const { t } = useTranslation('comments');
  const engine = useEngine();
  const draft = useStoredDraft(`comment-draft/${taskId}`, project.id);

  function postComment(body) {
    engine.create('comment', { taskId, ...buildCommentFields(body, project) });
    draft.clear();
    onPosted();
  }

  return (
    <CommentInput
      project={project}
      label={t('input')}
      text={draft.text ?? ''}
      onChangeText={draft.setText}
      submitIcon="send"
      submitLabel={t('send')}
      onSubmit={postComment}
    />
  );
}

function EditCommentForm({ comment, project, onDone }) {
  const { t } = useTranslation('comments');
  const engine = useEngine();
  const draft = useStoredDraft(`comment-edit/${comment.id}`, project.id);

  function endEditing() {
    draft.clear();
    onDone();
  }

  function saveComment(body) {
    if (body !== comment.body)
      engine.update('comment', comment.id, buildCommentFields(body, project));
    endEditing();
  }

  return (
    <>
      <Notice
        icon="edit-2"
        message={t('editing')}
        actionLabel={t('common:cancel')}
        onAction={endEditing}
      />
      <CommentInput
        autoFocus
        project={project}
        label={t('comment')}
        text={draft.text ?? comment.body}
        onChangeText={draft.setText}
        submitIcon="check"
        submitLabel={t('save')}
        onSubmit={saveComment}
      />
    </>
  );
}

export function CommentComposer({ task, project, editedCommentId, onEndEditing, onPosted }) {
  const editedComment = useRow('comment', editedCommentId);
  return (
    <View style={styles.composer}>
      {editedComment && isLive(editedComment) ? (
        <EditCommentForm
          key={editedCommentId}
          comment={editedComment}
          project={project}
          onDone={onEndEditing}
        />
      ) : (
        <NewCommentForm taskId={task.id} project={project} onPosted={onPosted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
});
