import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isBecomingUrgent } from '../../../domain/coaching/urgency';
import { useUrgency } from '../../hooks/coaching/useUrgency';
import { useNow } from '../../hooks/data/useNow';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

function UrgencyReason({ task }) {
  const { t } = useTranslation('coaching');
  const { tones } = useTheme();
  const { canEdit, reason, moveLabel, moveTask, dismissMark } = useUrgency(task);
  return (
    <View style={[styles.panel, { backgroundColor: tones.warning.tint }]}>
      <Notice tone="warning" icon="trending-up" title={t('urgency.title')} message={reason} />
      {canEdit && (
        <View style={styles.actions}>
          <Button variant="link" label={moveLabel} onPress={moveTask} style={styles.action} />
          <Button variant="link" label={t('common:dismiss')} onPress={dismissMark} />
        </View>
      )}
    </View>
  );
}

export function UrgencyNotice({ task }) {
  return isBecomingUrgent(task, useNow()) ? <UrgencyReason task={task} /> : null;
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.task },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginTop: -10,
    paddingLeft: spacing.xxl,
  },
  action: { flexShrink: 1 },
});
