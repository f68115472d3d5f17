import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DATE_ORDERS } from '../../../domain/import/choices';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Text } from '../ui/Text';

export function DateOrderQuestion({ ambiguousDate, dateOrder, disabled, onChange }) {
  const { t } = useTranslation('transfer');
  return (
    <Card style={styles.card}>
      <Text variant="card">{t('dateOrder.title')}</Text>
      <Text color="muted">{t('dateOrder.message', ambiguousDate)}</Text>
      <ChipRow>
        {DATE_ORDERS.map((order) => (
          <Chip
            key={order}
            tone="primary"
            label={t(`dateOrder.${order}`)}
            isSelected={order === dateOrder}
            disabled={disabled}
            onPress={() => onChange({ dateOrder: order })}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
