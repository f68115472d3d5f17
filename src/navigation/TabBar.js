import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncIndicator } from '../components/Sync/SyncIndicator';
import { BarButton } from '../components/ui/BarButton';
import { useTheme } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';
import { TABS } from './routeTree';

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function selectTab(route, isFocused) {
    // On tabPress, the focused tab's stack pops to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isFocused) navigation.navigate(route.name, route.params);
  }

  return (
    <View style={{ backgroundColor: colors.card, paddingBottom: insets.bottom }}>
      <SyncIndicator />
      <View
        role="tablist"
        aria-label={t('navigation.main')}
        style={[styles.bar, { borderTopColor: colors.border }]}>
        {state.routes.map((route, index) => {
          const isFocused = index === state.index;
          return (
            <BarButton
              key={route.key}
              role="tab"
              label={t(TABS[index].labelKey)}
              icon={TABS[index].icon}
              color={isFocused ? 'link' : 'muted'}
              aria-selected={isFocused}
              onPress={() => selectTab(route, isFocused)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', padding: spacing.xs, borderTopWidth: 1 },
});
