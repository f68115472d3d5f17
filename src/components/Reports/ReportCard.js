import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function ReportCard({ title, subtitle, children }) {
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" aria-level={2} variant="card">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="meta" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
