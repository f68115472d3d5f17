import { useTranslation } from 'react-i18next';

import { formatCalendarFile } from '../../../domain/integrations/calendarFile';
import { useProfile } from '../../hooks/data/useProfile';
import { useServices } from '../../hooks/data/useServices';
import { useMyDatedTasks } from '../../hooks/integrations/useMyDatedTasks';
import { saveTextFile } from '../../services/textFile';
import { Button } from '../ui/Button';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';

export function RemindersPanel() {
  const { t } = useTranslation('integrations');
  const { tasks, projects } = useMyDatedTasks();
  const { reminderLeadHours: leadHours } = useProfile();
  const { appUrl } = useServices().config;

  function downloadFile() {
    const name = t('common:appName');
    const text = formatCalendarFile({ name, tasks, projects, appUrl, leadHours });
    saveTextFile({ fileName: `${name}.ics`, mimeType: 'text/calendar', text });
  }

  return (
    <>
      <SettingsGroup footer={t('reminders.file.footer')}>
        <SettingsRow
          icon="bell"
          label={t('reminders.file.taskCount', { count: tasks.length })}
          description={t(tasks.length > 0 ? 'reminders.file.description' : 'reminders.file.empty')}
        />
      </SettingsGroup>
      <Button
        icon="download"
        label={t('reminders.file.download')}
        disabled={tasks.length === 0}
        onPress={downloadFile}
      />
    </>
  );
}
