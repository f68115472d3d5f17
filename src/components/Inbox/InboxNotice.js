import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useInboxTasks } from '../../hooks/capture/useInboxTasks';
import { Notice } from '../ui/Notice';

export function InboxNotice({ style }) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const count = useInboxTasks().length;
  if (count === 0) return null;
  return (
    <Notice
      icon="inbox"
      message={t('inbox.waiting', { count })}
      actionLabel={t('inbox.sort')}
      onAction={() => navigation.navigate('SortInbox')}
      style={style}
    />
  );
}
