import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/data/useNow';
import { useProfile } from '../../hooks/data/useProfile';
import { useRow } from '../../hooks/data/useRow';
import { useCopyText } from '../../hooks/useCopyText';
import { describeChange } from '../../locales/describeChange';
import { describeError } from '../../locales/describeError';
import { formatDateTime } from '../../locales/format';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function RefusedChangeCard({ change, onDiscard }) {
  const { t } = useTranslation('sync');
  const { timezone } = useProfile();
  const now = useNow();
  const copyText = useCopyText();
  const task = useRow('task', change.taskId ?? change.entityId);
  const project = useRow('project', task?.projectId ?? change.payload.projectId ?? change.entityId);

  const text = describeChange(change, { members: project?.members, timeZone: timezone });
  const kind = t([`kinds.${change.entity}`, 'kinds.other'], { context: change.kind });
  const subject = task?.title ?? project?.name;
  const reason = t(`errors.${change.refusal.reason}`, {
    defaultValue: describeError(change.refusal),
  });
  const time = change.createdAt > 0 && formatDateTime(change.createdAt, timezone, now);

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="meta" color="muted">
          {[kind, time].filter(Boolean).join(' · ')}
        </Text>
        {Boolean(subject) && (
          <Text variant="card" numberOfLines={2}>
            {subject}
          </Text>
        )}
      </View>
      <Text selectable numberOfLines={12}>
        {text}
      </Text>
      <Notice tone="warning" message={reason} />
      <View style={styles.actions}>
        <Button
          variant="soft"
          size="small"
          icon="copy"
          label={t('copy')}
          onPress={() => copyText(text)}
        />
        <Button
          variant="danger"
          size="small"
          icon="trash-2"
          label={t('discard.action')}
          onPress={() => onDiscard([change])}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, marginBottom: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.md },
});
