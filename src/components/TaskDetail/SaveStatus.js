import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useDraftStore } from '../../store/draftStore';
import { spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ICONS = { saved: 'check', offline: 'cloud-off', saving: 'edit-3', failed: 'alert-circle' };

function selectStorageState({ unsavedCount, hasStorageError, isOnline, pendingCount }) {
  if (unsavedCount > 0) return hasStorageError ? 'failed' : 'saving';
  return !isOnline && pendingCount > 0 ? 'offline' : 'saved';
}

export function SaveStatus() {
  const { t } = useTranslation('task');
  const storageState = useSyncStatus(selectStorageState);
  const hasDirtyDraft = useDraftStore((drafts) => drafts.dirtyCount > 0);
  const state = hasDirtyDraft ? 'saving' : storageState;
  const color = state === 'failed' ? 'danger' : 'muted';
  return (
    <View style={styles.status}>
      <Icon name={ICONS[state]} size={14} color={color} />
      <Text variant="meta" color={color} maxFontSizeMultiplier={1.4}>
        {t(`saveStatus.${state}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
