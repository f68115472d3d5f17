import { useTranslation } from 'react-i18next';

import { useAttachments } from '../../hooks/attachments/useAttachments';
import { useFileSourceMenu } from '../../hooks/attachments/useFileSourceMenu';
import { ActionMenu } from '../ui/ActionMenu';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';

/** Shown only until the task has a file; from then on the list has `AttachButton`. */
export function AttachChip({ taskId }) {
  const { t } = useTranslation('attachments');
  const attachments = useAttachments(taskId);
  const { chooseSource, menuProps } = useFileSourceMenu(taskId);
  return (
    <>
      {attachments.length === 0 && (
        <Chip
          icon="paperclip"
          label={t('attach')}
          accessibilityLabel={t('add')}
          onPress={chooseSource}
        />
      )}
      <ActionMenu {...menuProps} />
    </>
  );
}

export function AttachButton({ taskId, style }) {
  const { t } = useTranslation('attachments');
  const { chooseSource, menuProps } = useFileSourceMenu(taskId);
  return (
    <>
      <IconButton icon="plus" iconSize={18} label={t('add')} onPress={chooseSource} style={style} />
      <ActionMenu {...menuProps} />
    </>
  );
}
