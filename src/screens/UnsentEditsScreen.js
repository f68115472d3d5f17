import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RefusedChangeCard } from '../components/Sync/RefusedChangeCard';
import { Button } from '../components/ui/Button';
import { ConfirmSheet } from '../components/ui/ConfirmSheet';
import { EmptyState } from '../components/ui/EmptyState';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { VirtualList } from '../components/ui/VirtualList';
import { useEngine } from '../hooks/data/useEngine';
import { useSyncStatus } from '../hooks/data/useSyncStatus';
import { spacing } from '../theme/tokens';

export function UnsentEditsScreen() {
  const { t } = useTranslation('sync');
  const engine = useEngine();
  const refusedChanges = useSyncStatus((status) => status.refused);
  const pendingCount = useSyncStatus((status) => status.pendingCount);
  const hasStorageError = useSyncStatus((status) => status.hasStorageError);
  const [changesToDiscard, setChangesToDiscard] = useState([]);

  function discardChanges() {
    changesToDiscard.forEach((change) => engine.discardRefused(change.id));
    setChangesToDiscard([]);
  }

  const discardAllButton = refusedChanges.length > 1 && (
    <Button
      variant="link"
      label={t('discard.all')}
      onPress={() => setChangesToDiscard(refusedChanges)}
    />
  );

  return (
    <Screen header={<ScreenHeader hasBack title={t('title')} actions={discardAllButton} />}>
      {(hasStorageError || pendingCount > 0) && (
        <Notice
          tone={hasStorageError ? 'danger' : 'primary'}
          title={hasStorageError ? t('storageError') : t('unsent', { count: pendingCount })}
          message={t(hasStorageError ? 'storageErrorHelp' : 'unsentHelp')}
          actionLabel={t('retry')}
          onAction={engine.retry}
          style={styles.notice}
        />
      )}
      {refusedChanges.length === 0 && pendingCount === 0 ? (
        <EmptyState icon="check-circle" title={t('empty.title')} message={t('empty.message')} />
      ) : (
        <VirtualList
          data={refusedChanges}
          renderItem={({ item }) => (
            <RefusedChangeCard change={item} onDiscard={setChangesToDiscard} />
          )}
          contentContainerStyle={styles.list}
        />
      )}
      <ConfirmSheet
        isVisible={changesToDiscard.length > 0}
        title={t('discard.title', { count: changesToDiscard.length })}
        message={t('discard.message')}
        confirmLabel={t('discard.action')}
        onConfirm={discardChanges}
        onClose={() => setChangesToDiscard([])}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.lg },
  list: { paddingHorizontal: spacing.gutter },
});
