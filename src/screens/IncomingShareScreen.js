import { useTranslation } from 'react-i18next';

import { AddTaskPrompt } from '../components/QuickAdd/AddTaskPrompt';
import { Notice } from '../components/ui/Notice';
import { useIncomingShare } from '../hooks/integrations/useIncomingShare';
import { clearIncomingShare } from '../services/incomingShare';
import { LoadingScreen } from './LoadingScreen';

/** Opened by the system's share sheet, through `fourmost://expo-sharing`. */
export function IncomingShareScreen() {
  const { t } = useTranslation('integrations');
  const share = useIncomingShare();
  if (!share) return <LoadingScreen />;
  const isUnreadable = share.text === '' && share.files.length === 0;
  return (
    <AddTaskPrompt
      key={JSON.stringify(share)}
      text={share.text}
      files={share.files}
      notice={isUnreadable && <Notice tone="warning" message={t('addTask.unreadable')} />}
      onFinished={clearIncomingShare}
    />
  );
}
