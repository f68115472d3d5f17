import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPlanLimits } from '../../../domain/plans';
import { useNow } from '../../hooks/data/useNow';
import { useOperationQuery } from '../../hooks/data/useOperationQuery';
import { formatFileSize } from '../../locales/format';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

function UsageCard({ label, used, limit, formatAmount, detail }) {
  const { t } = useTranslation('teams');
  return (
    <Card style={styles.card}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="card">
        {t('team.usage', { used: formatAmount(used), limit: formatAmount(limit) })}
      </Text>
      <ProgressBar
        label={label}
        progress={Math.min(used / limit, 1)}
        color={used >= limit ? 'warning' : 'primary'}
      />
      <Text variant="meta" color="muted">
        {detail}
      </Text>
    </Card>
  );
}

export function TeamUsage({ team }) {
  const { t } = useTranslation('teams');
  const limits = getPlanLimits(team, useNow());
  const invitedCount =
    useOperationQuery('teams.countSeats', { teamId: team.id }).data?.invitedCount ?? 0;
  const memberCount = team.memberIds.length;
  const freeBytes = Math.max(limits.storageBytes - team.storageUsedBytes, 0);
  const seatDetails = [
    t('team.memberCount', { count: memberCount }),
    invitedCount > 0 && t('team.invitedCount', { invitedCount }),
  ];

  return (
    <View style={styles.row}>
      <UsageCard
        label={t('team.seats')}
        used={memberCount + invitedCount}
        limit={limits.memberCount}
        formatAmount={String}
        detail={seatDetails.filter(Boolean).join(' · ')}
      />
      <UsageCard
        label={t('team.storage')}
        used={team.storageUsedBytes}
        limit={limits.storageBytes}
        formatAmount={formatFileSize}
        detail={t('team.freeStorage', { size: formatFileSize(freeBytes) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, flexBasis: 150, gap: spacing.sm },
});
