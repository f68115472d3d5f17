import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isRequestOpen } from '../../../domain/coaching/coachRequests';
import { useAccount } from '../../hooks/data/useAccount';
import { useLiveQuery } from '../../hooks/data/useLiveQuery';
import { useOperation } from '../../hooks/data/useOperation';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorState } from '../ui/ErrorState';
import { Notice } from '../ui/Notice';
import { SectionTitle } from '../ui/SectionTitle';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { CoachRequestForm } from './CoachRequestForm';

const STATE_NOTICE_PROPS = {
  sent: { tone: 'primary', icon: 'send' },
  scheduled: { tone: 'success', icon: 'calendar' },
  closed: { tone: 'neutral', icon: 'check' },
  withdrawn: { tone: 'neutral', icon: 'x' },
};

function RequestCard({ request }) {
  const { t } = useTranslation('coaching');
  const withdrawal = useOperation('coaching.withdrawRequest');
  const { state, note, message } = request;
  return (
    <Card style={styles.card}>
      <Text variant="label" color="muted">
        {t('coach.yourRequest')}
      </Text>
      <Text variant="bodyLarge" selectable>
        {message}
      </Text>
      <Notice
        {...STATE_NOTICE_PROPS[state]}
        title={t(`coach.states.${state}.label`)}
        message={note ?? t(`coach.states.${state}.description`)}
      />
      {isRequestOpen(request) && (
        <Button
          variant="link"
          label={t('coach.withdraw')}
          isLoading={withdrawal.isPending}
          onPress={() => withdrawal.mutate({})}
        />
      )}
    </Card>
  );
}

export function CoachRequest() {
  const { t } = useTranslation('coaching');
  const { userId } = useAccount();
  const { rows, isLoading, error, retry } = useLiveQuery({
    path: 'coachRequests',
    where: [['userId', '==', userId]],
  });
  if (isLoading) return <Skeleton count={1} height={200} />;
  if (error) return <ErrorState error={error} onRetry={retry} />;

  const [request] = rows;
  return (
    <>
      <SectionTitle title={t('coach.title')} />
      {!isRequestOpen(request) && <CoachRequestForm />}
      {request && <RequestCard request={request} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
