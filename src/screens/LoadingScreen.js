import { StyleSheet } from 'react-native';

import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { spacing } from '../theme/tokens';

export function LoadingScreen() {
  return (
    <Screen contentStyle={styles.content}>
      <Skeleton count={1} height={32} style={styles.title} />
      <Skeleton count={4} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter, padding: spacing.gutter },
  title: { width: '45%' },
});
