import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsBecomingUrgent } from '../../hooks/coaching/useIsBecomingUrgent';
import { useUrgency } from '../../hooks/coaching/useUrgency';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

function UrgencyReason({ task }) {
  const { t } = useTranslation('coaching');
  const { tones } = useTheme();
  const { hasLargeText } = useLayout();
  const { canEdit, reason, moveLabel, moveTask, dismissMark } = useUrgency(task);
  return (
    <View style={[styles.panel, { backgroundColor: tones.warning.tint }]}>
      <Notice tone="warning" icon="trending-up" title={t('urgency.title')} message={reason} />
      {canEdit && (
        <View style={[styles.actions, !hasLargeText && styles.iconIndent]}>
          <Button variant="link" label={moveLabel} onPress={moveTask} style={styles.action} />
          <Button variant="link" label={t('common:dismiss')} onPress={dismissMark} />
        </View>
      )}
    </View>
  );
}

export function UrgencyNotice({ task }) {
  return useIsBecomingUrgent(task) ? <UrgencyReason task={task} /> : null;
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.task },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginTop: -10,
    paddingLeft: spacing.sm,
  },
  iconIndent: { paddingLeft: spacing.xxl },
  action: { flexShrink: 1 },
});
