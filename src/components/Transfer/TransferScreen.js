import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/** A scrolling screen whose main action stays in view in `footer`. */
export function TransferScreen({ title, subtitle, footer, children }) {
  return (
    <Screen
      isScrollable
      header={<ScreenHeader hasBack title={title} subtitle={subtitle} />}
      footer={<View style={styles.footer}>{footer}</View>}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
});
