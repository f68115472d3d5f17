import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { FORMAT_ICONS } from './formatIcons';

const COUNT_KEYS = ['taskCount', 'doneCount', 'checklistItemCount', 'commentCount'];
const MAX_LISTED_PROJECT_COUNT = 8;

export function FileSummary({ fileName, preview, disabled, onChooseFile }) {
  const { t } = useTranslation('transfer');
  const { format, projectNames } = preview;
  const unlistedCount = projectNames.length - MAX_LISTED_PROJECT_COUNT;
  const names = projectNames.slice(0, MAX_LISTED_PROJECT_COUNT);
  if (unlistedCount > 0) names.push(t('moreCount', { count: unlistedCount }));
  const counts = COUNT_KEYS.filter((key) => preview[key] > 0).map((key) =>
    t(key, { count: preview[key] })
  );

  return (
    <SettingsGroup>
      <SettingsRow
        icon={FORMAT_ICONS[format]}
        label={fileName}
        description={t(`formats.${format}.name`)}
        trailing={
          <Button
            variant="link"
            label={t('preview.change')}
            accessibilityLabel={t('preview.changeFile')}
            disabled={disabled}
            onPress={onChooseFile}
          />
        }
      />
      <SettingsRow
        icon="folder-plus"
        label={names.join(', ')}
        description={[t('preview.projects', { count: projectNames.length }), ...counts].join(' · ')}
      />
    </SettingsGroup>
  );
}
