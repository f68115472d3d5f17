import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isBecomingUrgent } from '../../../domain/coaching/urgency';
import { useNow } from '../../hooks/data/useNow';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';

/** Unlike the kit's Chip, it wraps: a cell on a small phone is narrower than its label. */
export function UrgencyChip({ task }) {
  const { t } = useTranslation('coaching');
  const { ink, tint } = useTheme().tones.warning;
  if (!isBecomingUrgent(task, useNow())) return null;
  return (
    <Text variant="meta" weight="bold" color={ink} style={[styles.chip, { backgroundColor: tint }]}>
      {t('urgency.title')}
    </Text>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: 8,
    overflow: 'hidden',
    fontSize: 11,
  },
});
