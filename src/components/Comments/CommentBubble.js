import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { splitByMentions } from '../../../domain/text/mentions';
import { useAccount } from '../../hooks/data/useAccount';
import { useProfile } from '../../hooks/data/useProfile';
import { useMemberName } from '../../hooks/task/useMemberName';
import { useLayout } from '../../hooks/useLayout';
import { formatTime } from '../../locales/format';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const CommentBubble = memo(function CommentBubble({ comment, project, onPress }) {
  const { t } = useTranslation('comments');
  const { colors } = useTheme();
  const { userId } = useAccount();
  const { timezone } = useProfile();
  const { hasLargeText } = useLayout();
  const authorName = useMemberName(project)(comment.authorId);

  const isOwn = comment.authorId === userId;
  const displayNames = Object.values(project.members).map((member) => member.displayName);
  const details = [
    !isOwn && authorName,
    formatTime(comment.createdAt, timezone),
    comment.editedAt && t('edited'),
  ];
  const bubbleColors = isOwn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {!isOwn && !hasLargeText && <Avatar name={authorName} />}
      <Touchable
        accessibilityHint={t('openOptions')}
        onPress={() => onPress(comment)}
        style={[styles.bubble, hasLargeText && styles.wideBubble, bubbleColors]}>
        <Text color={isOwn ? 'onPrimary' : 'text'}>
          {splitByMentions(comment.body, displayNames).map(({ text, isMention }, index) =>
            isMention ? (
              <Text key={index} weight="extrabold" color={isOwn ? 'onPrimary' : 'link'}>
                {text}
              </Text>
            ) : (
              text
            )
          )}
        </Text>
        <Text variant="meta" color={isOwn ? 'onPrimary' : 'muted'} align={isOwn ? 'right' : 'left'}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  ownRow: { justifyContent: 'flex-end' },
  bubble: {
    maxWidth: '80%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.task,
  },
  wideBubble: { maxWidth: '94%' },
});
