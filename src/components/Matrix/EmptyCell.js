import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, TOUCH_TARGET } from '../../theme/tokens';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

export function EmptyCell({ quadrant, reason }) {
  const { t } = useTranslation('matrix');
  if (reason === 'loading') {
    return <Skeleton count={2} height={TOUCH_TARGET} style={styles.skeleton} />;
  }
  return (
    <Text
      variant="meta"
      color="muted"
      align="center"
      maxFontSizeMultiplier={1.4}
      style={styles.hint}>
      {t(`emptyCell.${reason === 'noTasks' ? quadrant : reason}`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  hint: { marginVertical: 'auto', paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
});
