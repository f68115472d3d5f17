import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppLock } from '../../hooks/settings/useAppLock';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Gradient } from '../ui/Gradient';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { LockOverlay } from './LockOverlay';

/** Covers the app while it is locked, and in the app switcher. */
export function AppLock() {
  const { t } = useTranslation('settings');
  const { isCovered, isLocked, unlockApp } = useAppLock();
  if (!isCovered) return null;

  return (
    <LockOverlay>
      <Gradient style={styles.cover}>
        <Logo size={78} />
        {isLocked && (
          <View style={styles.prompt}>
            <Text variant="title" color="onPrimary" align="center">
              {t('lock.title')}
            </Text>
            <Button variant="soft" icon="unlock" label={t('lock.unlock')} onPress={unlockApp} />
          </View>
        )}
      </Gradient>
    </LockOverlay>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  prompt: { gap: spacing.xl, marginTop: spacing.xl },
});
