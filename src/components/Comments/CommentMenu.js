import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRole } from '../../../domain/access';
import { findLinks } from '../../../domain/text/markdown';
import { useAccount } from '../../hooks/data/useAccount';
import { useEngine } from '../../hooks/data/useEngine';
import { useCopyText } from '../../hooks/useCopyText';
import { openUrl } from '../../services/openUrl';
import { ActionMenu } from '../ui/ActionMenu';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** The actions for `comment`. A null `comment` closes the menu. */
export function CommentMenu({ comment, project, canEdit, onEdit, onClose }) {
  const { t } = useTranslation('comments');
  const { userId } = useAccount();
  const engine = useEngine();
  const copyText = useCopyText();
  const [commentIdToDelete, setCommentIdToDelete] = useState(null);

  function listActions({ id, body, authorId }) {
    const isAuthor = authorId === userId;
    const canDelete = canEdit && (isAuthor || getRole(project, userId) === 'owner');
    return [
      ...findLinks(body).map((url) => ({
        label: url,
        icon: 'external-link',
        onPress: () => openUrl(url),
      })),
      { label: t('common:copy'), icon: 'copy', onPress: () => copyText(body) },
      canEdit && isAuthor && { label: t('common:edit'), icon: 'edit-2', onPress: () => onEdit(id) },
      canDelete && {
        label: t('common:delete'),
        icon: 'trash-2',
        isDestructive: true,
        onPress: () => setCommentIdToDelete(id),
      },
    ];
  }

  function deleteComment() {
    engine.update('comment', commentIdToDelete, { deleted: true });
    setCommentIdToDelete(null);
  }

  return (
    <>
      <ActionMenu
        isVisible={comment !== null}
        onClose={onClose}
        title={t('comment')}
        actions={comment ? listActions(comment) : []}
      />
      <ConfirmSheet
        isVisible={commentIdToDelete !== null}
        onClose={() => setCommentIdToDelete(null)}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={deleteComment}
      />
    </>
  );
}
