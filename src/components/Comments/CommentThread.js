import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toDay } from '../../../domain/days';
import { useAccount } from '../../hooks/data/useAccount';
import { useProfile } from '../../hooks/data/useProfile';
import { useTaskChildren } from '../../hooks/task/useTaskChildren';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDay } from '../../locales/format';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { CommentBubble } from './CommentBubble';
import { CommentMenu } from './CommentMenu';

const PAGE_SIZE = 30;

function getEmptyKey(project, canEdit) {
  if (!canEdit) return 'emptyReadOnly';
  return project.memberIds.length > 1 ? 'emptyShared' : 'emptyPrivate';
}

export function CommentThread({ task, project, canEdit, onEdit }) {
  const { t } = useTranslation('comments');
  const { isClient } = useAccount();
  const { timezone } = useProfile();
  const today = useToday();
  const comments = useTaskChildren('comment', task.id);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const [menuComment, setMenuComment] = useState(null);

  const shownComments = comments.slice(-shownCount);
  const days = shownComments.map((comment) => toDay(comment.createdAt, timezone));

  return (
    <View role="log" aria-label={t('title')} style={styles.thread}>
      {comments.length === 0 && !isClient && (
        <Text color="muted" align="center" style={styles.empty}>
          {t(getEmptyKey(project, canEdit))}
        </Text>
      )}
      {comments.length > shownCount && (
        <Button
          variant="link"
          label={t('showEarlier')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {shownComments.map((comment, index) => (
        <Fragment key={comment.id}>
          {days[index] !== days[index - 1] && (
            <Text variant="label" color="muted" align="center" style={styles.day}>
              {formatRelativeDay(days[index], today)}
            </Text>
          )}
          <CommentBubble comment={comment} project={project} onPress={setMenuComment} />
        </Fragment>
      ))}
      <CommentMenu
        comment={menuComment}
        project={project}
        canEdit={canEdit}
        onEdit={onEdit}
        onClose={() => setMenuComment(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { gap: spacing.md },
  empty: { padding: spacing.gutter },
  day: { paddingTop: spacing.xs },
});
