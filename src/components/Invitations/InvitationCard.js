import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnswerInvitation } from '../../hooks/teams/useAnswerInvitation';
import { spacing } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function InvitationCard({ invitation }) {
  const { t } = useTranslation('teams');
  const { projectId, projectName, inviterName, role } = invitation;
  const answer = useAnswerInvitation({ projectId }, { projectName });

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Avatar name={inviterName} size={40} />
        <View style={styles.text}>
          <Text variant="card">{projectName}</Text>
          <Text variant="meta" color="muted">
            {t('received.summary', { inviterName, context: role })}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          variant="soft"
          size="small"
          label={t('received.decline')}
          disabled={answer.isAccepting}
          isLoading={answer.isDeclining}
          onPress={answer.declineInvitation}
          style={styles.action}
        />
        <Button
          size="small"
          label={t('received.accept')}
          disabled={answer.isDeclining}
          isLoading={answer.isAccepting}
          onPress={answer.acceptInvitation}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  summary: {
    flexGrow: 100,
    flexBasis: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  text: { flex: 1 },
  actions: { flexGrow: 1, flexBasis: 200, flexDirection: 'row', gap: spacing.md },
  action: { flex: 1 },
});
