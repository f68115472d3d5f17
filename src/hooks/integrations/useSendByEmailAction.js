import { useTranslation } from 'react-i18next';

import { buildTaskMailtoUrl } from '../../../domain/integrations/mailtoUrl';
import { getTaskUrl } from '../../../domain/integrations/taskLinks';
import { describeTaskDetails } from '../../locales/describeTaskDetails';
import { openUrl } from '../../services/openUrl';
import { useProfile } from '../data/useProfile';
import { useServices } from '../data/useServices';
import { useToday } from '../useToday';

/** The menu entry that opens a draft about `task` in the user's mail client. */
export function useSendByEmailAction(task, project) {
  const { t } = useTranslation('integrations');
  const { appUrl } = useServices().config;
  const clock = { timeZone: useProfile().timezone, today: useToday() };

  function openDraft() {
    const details = [project.name, describeTaskDetails(task, project, clock)]
      .filter(Boolean)
      .join(' · ');
    openUrl(buildTaskMailtoUrl({ ...task, details, taskUrl: getTaskUrl(appUrl, task.id) }));
  }
  return { label: t('documents.mail.label'), icon: 'send', onPress: openDraft };
}
