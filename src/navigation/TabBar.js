import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncIndicator } from '../components/Sync/SyncIndicator';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useTheme } from '../theme/ThemeContext';
import { radius, spacing } from '../theme/tokens';
import { HOME, listRoutes } from './routeTree';

const TABS = [HOME, ...listRoutes('tab')];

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
          const ink = isFocused ? 'link' : 'muted';
          const label = t(TABS[index].labelKey);
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={label}
              aria-selected={isFocused}
              onPress={() => selectTab(route, isFocused)}
              style={styles.tab}>
              <Icon name={TABS[index].icon} size={22} color={ink} />
              <Text
                weight="semibold"
                color={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.label}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', padding: spacing.xs, borderTopWidth: 1 },
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
  },
  label: { fontSize: 11, lineHeight: 15 },
});
