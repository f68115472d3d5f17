import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canRemoveAttachment, isPreviewableImage } from '../../../domain/attachments';
import { useAttachments } from '../../hooks/attachments/useAttachments';
import { useOpenAttachment } from '../../hooks/attachments/useAttachmentUrl';
import { useRemoveAttachment } from '../../hooks/attachments/useRemoveAttachment';
import { useAccount } from '../../hooks/data/useAccount';
import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { spacing } from '../../theme/tokens';
import { UpgradePrompt } from '../Billing/UpgradePrompt';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { FieldBox } from '../ui/FieldBox';
import { AttachButton } from './AttachButtons';
import { AttachmentRow } from './AttachmentRow';
import { ImagePreview } from './ImagePreview';

export function AttachmentList({ task, project, canEdit }) {
  const { t } = useTranslation('attachments');
  const { userId } = useAccount();
  const { isPro } = useProjectAccess(project.id);
  const attachments = useAttachments(task.id);
  const openAttachment = useOpenAttachment();
  const { removeAttachment, isRemoving } = useRemoveAttachment();
  const [previewedId, setPreviewedId] = useState(null);
  const [idToRemove, setIdToRemove] = useState(null);
  if (attachments.length === 0) return null;

  const previewed = attachments.find(({ id }) => id === previewedId);
  const attachmentToRemove = attachments.find(({ id }) => id === idToRemove);
  const isStorageFull = attachments.some(({ reason }) => reason === 'storage_full');

  function showAttachment(attachment) {
    if (isPreviewableImage(attachment.mimeType)) setPreviewedId(attachment.id);
    else openAttachment(attachment);
  }

  return (
    <>
      <View>
        <FieldBox label={t('title')}>
          <View role="list" style={styles.list}>
            {attachments.map((attachment) => (
              <AttachmentRow
                key={attachment.id}
                attachment={attachment}
                canRemove={
                  attachment.isQueued ||
                  (canEdit && canRemoveAttachment(attachment, project, userId))
                }
                onOpen={() => showAttachment(attachment)}
                onRemove={() => setIdToRemove(attachment.id)}
              />
            ))}
          </View>
        </FieldBox>
        {canEdit && <AttachButton taskId={task.id} style={styles.add} />}
      </View>
      {isStorageFull && !isPro && <UpgradePrompt feature="storage" projectId={project.id} />}
      {previewed && <ImagePreview attachment={previewed} onClose={() => setPreviewedId(null)} />}
      <ConfirmSheet
        isVisible={Boolean(attachmentToRemove)}
        onClose={() => setIdToRemove(null)}
        title={t('removal.title')}
        message={t('removal.message', { name: attachmentToRemove?.fileName })}
        confirmLabel={t('removal.confirm')}
        isLoading={isRemoving}
        onConfirm={() => removeAttachment(attachmentToRemove)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.md, marginRight: -spacing.lg, gap: spacing.sm },
  add: { position: 'absolute', top: -3, right: 1 },
});
