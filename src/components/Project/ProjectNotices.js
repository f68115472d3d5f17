import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isInboxId } from '../../../domain/projects';
import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useLayout } from '../../hooks/useLayout';
import { formatNumber } from '../../locales/format';
import { spacing } from '../../theme/tokens';
import { InboxNotice } from '../Inbox/InboxNotice';
import { Notice } from '../ui/Notice';
import { PinnedContent } from '../ui/PinnedContent';
import { ReadOnlyNotice } from './ReadOnlyNotice';

/** Says why a project is read-only, and when the device holds only part of it. */
export function ProjectNotices({ projectId }) {
  const { t } = useTranslation('matrix');
  const { isWide } = useLayout();
  const { readOnlyReason } = useProjectAccess(projectId);
  const loadedCount = useSyncStatus((status) => status.loadingProjects[projectId]);
  const isOnline = useIsOnline();

  return (
    <PinnedContent>
      <View style={{ paddingHorizontal: isWide ? spacing.gutter : spacing.md }}>
        {isInboxId(projectId) && <InboxNotice style={styles.notice} />}
        {readOnlyReason && (
          <ReadOnlyNotice
            projectId={projectId}
            message={t(`readOnly.${readOnlyReason}`)}
            style={styles.notice}
          />
        )}
        {loadedCount !== undefined && !isOnline && (
          <Notice tone="warning" icon="wifi-off" message={t('partial')} style={styles.notice} />
        )}
        {loadedCount > 0 && isOnline && (
          <Notice
            icon="download-cloud"
            message={t('loadingProgress', { loadedCount: formatNumber(loadedCount) })}
            style={styles.notice}
          />
        )}
      </View>
    </PinnedContent>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
