import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasMinWidth } from '../../hooks/useHasMinWidth';
import { useLayout } from '../../hooks/useLayout';
import { useMatrixStore } from '../../store/matrixStore';
import { spacing } from '../../theme/tokens';
import { FilterButton } from '../Filters/FilterButton';
import { ActionMenu } from '../ui/ActionMenu';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';

const INLINE_SWITCHER_MIN_WIDTH = 680;

/** The header of a project or of My tasks. `switcher` holds the props of its SegmentedControl. */
export function ViewHeader({ title, hasBack, switcher, filterProps, menuLabel, menuActions }) {
  const { t } = useTranslation('matrix');
  const { isNarrow, isWide } = useLayout();
  const [isSwitcherInline, onLayout] = useHasMinWidth(INLINE_SWITCHER_MIN_WIDTH);
  const { showsCompleted, toggleShowsCompleted } = useMatrixStore();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const variant = isWide ? 'outlined' : 'plain';

  const actions = (
    <>
      {isSwitcherInline && <SegmentedControl isCompact {...switcher} />}
      <View style={[styles.buttons, isWide && styles.spacedButtons]}>
        <IconButton
          icon="check-circle"
          variant={variant}
          label={t('showCompleted')}
          isActive={showsCompleted}
          onPress={toggleShowsCompleted}
        />
        <FilterButton variant={variant} {...filterProps} />
        {menuActions.some(Boolean) && (
          <IconButton
            icon="more-horizontal"
            variant={variant}
            label={menuLabel}
            onPress={() => setIsMenuVisible(true)}
          />
        )}
      </View>
    </>
  );

  return (
    <View onLayout={onLayout}>
      <ScreenHeader
        title={title}
        hasBack={hasBack}
        isCompact={isNarrow && hasBack}
        actions={actions}
        style={!isWide && styles.phoneHeader}
      />
      {!isSwitcherInline && (
        <SegmentedControl {...switcher} style={[styles.switcher, isWide && styles.wideSwitcher]} />
      )}
      <ActionMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={title}
        actions={menuActions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  phoneHeader: {
    minHeight: 56,
    paddingTop: spacing.md,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
  buttons: { flexDirection: 'row' },
  spacedButtons: { gap: spacing.sm },
  switcher: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  wideSwitcher: { marginHorizontal: spacing.gutter },
});
