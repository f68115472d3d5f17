import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { useOpenUpgrade } from '../../hooks/billing/useOpenUpgrade';
import { useServices } from '../../hooks/data/useServices';
import { useCurrentRoute } from '../../hooks/useCurrentRoute';
import { openInBrowser } from '../../services/desktop/installation.web';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';

/** Covers every screen but Upgrade in the installed window of a free account. */
export function DesktopGate() {
  const { t } = useTranslation('desktop');
  const { colors } = useTheme();
  const { appUrl } = useServices().config;
  const openUpgrade = useOpenUpgrade('desktop');
  const isUpgradeOpen = useCurrentRoute((route) => route.name === 'Upgrade');
  const title = t('billing:features.desktop.gate');

  return (
    <Modal visible={!isUpgradeOpen} aria-label={title}>
      <ScrollView
        style={{ backgroundColor: colors.background }}
        contentContainerStyle={styles.page}>
        <View style={styles.content}>
          <EmptyState icon="monitor" title={title} message={t('gate.message')} />
          <Button label={t('billing:prompt.upgrade')} onPress={openUpgrade} />
          <Button
            variant="soft"
            icon="external-link"
            label={t('gate.continue')}
            onPress={openInBrowser}
          />
          <Text selectable variant="meta" color="muted" align="center">
            {t('gate.address', { appUrl })}
          </Text>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.gutter },
  content: { width: '100%', maxWidth: 380, gap: spacing.lg },
});
