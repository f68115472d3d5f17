import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countDaysInQuadrant } from '../../../domain/coaching/review';
import {
  buildAssignment,
  listDelegateIds,
  listReviewActions,
  MAX_SUGGESTED_DELEGATE_COUNT,
} from '../../../domain/coaching/reviewActions';
import { useReviewActionText } from '../../hooks/coaching/useReviewActionText';
import { useAccount } from '../../hooks/data/useAccount';
import { useNow } from '../../hooks/data/useNow';
import { useRow } from '../../hooks/data/useRow';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';
import { OwnerPicker } from '../Pickers/OwnerPicker';
import { FocusCard } from '../Task/FocusCard';
import { QuadrantChip } from '../Task/QuadrantChip';
import { Card } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { Text } from '../ui/Text';
import { REVIEW_ACTION_ICONS } from './reviewIcons';

export function ReviewQuestion({ step, task, onAction }) {
  const { t } = useTranslation('coaching');
  const { userId } = useAccount();
  const project = useRow('project', task.projectId);
  const describeAction = useReviewActionText(project);
  const today = useToday();
  const now = useNow();
  const [isPickingOwner, setIsPickingOwner] = useState(false);
  const delegateIds = listDelegateIds(project, userId, now);

  function assignTask(ownerId) {
    if (ownerId && ownerId !== userId) onAction(buildAssignment(ownerId));
  }

  return (
    <>
      <View style={styles.heading}>
        <Text variant="section">{t(`review.steps.${step}.title`)}</Text>
        <Text color="muted">{t(`review.steps.${step}.advice`)}</Text>
      </View>
      <FocusCard
        task={task}
        caption={t('review.caption', {
          project: project.name,
          count: countDaysInQuadrant(task, now),
        })}>
        <QuadrantChip quadrant={task.quadrant} project={project} />
      </FocusCard>
      <Card style={styles.actions}>
        {listReviewActions(step, { today, delegateIds }).map((action, index) => (
          <MenuRow
            key={index}
            icon={REVIEW_ACTION_ICONS[action.type]}
            label={describeAction(action).label}
            isDestructive={action.type === 'delete'}
            onPress={() => onAction(action)}
          />
        ))}
        {step === 'undelegated' && delegateIds.length > MAX_SUGGESTED_DELEGATE_COUNT && (
          <MenuRow
            icon="users"
            label={t('review.assignOther')}
            onPress={() => setIsPickingOwner(true)}
          />
        )}
      </Card>
      {isPickingOwner && (
        <OwnerPicker
          project={project}
          ownerId={task.ownerId}
          onSelect={assignTask}
          onClose={() => setIsPickingOwner(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingTop: spacing.xs },
  actions: { padding: spacing.sm },
});
