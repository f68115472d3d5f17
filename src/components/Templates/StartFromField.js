import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PROJECT_TEMPLATES } from '../../../domain/templates/projectTemplates';
import { useProjects } from '../../hooks/data/useProjects';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { spacing, TOUCH_TARGET } from '../../theme/tokens';
import { FieldBox } from '../ui/FieldBox';
import { Icon } from '../ui/Icon';
import { OptionSheet } from '../ui/OptionSheet';
import { SettingsRow } from '../ui/SettingsRow';

const TEMPLATE_ICONS = {
  launch: 'send',
  management: 'users',
  hiring: 'user-plus',
  personal: 'home',
};

const getSourceKey = ({ templateId = '', projectId = '' }) => `${templateId}/${projectId}`;

function useSourceOptions() {
  const { t } = useTranslation('capture');
  const projects = useProjects().filter((project) => !project.isInbox);
  const loadingProjects = useSyncStatus((status) => status.loadingProjects);

  return [
    { source: {}, icon: 'grid', label: t('starter.blank') },
    ...Object.keys(PROJECT_TEMPLATES).map((templateId) => ({
      source: { templateId },
      icon: TEMPLATE_ICONS[templateId],
      label: t(`templates.${templateId}.name`),
      description: t(`templates.${templateId}.description`),
    })),
    ...projects.map(({ id, name }) => ({
      source: { projectId: id, includesCompleted: false },
      icon: 'copy',
      label: t('starter.copyOf', { project: name }),
      description: t(id in loadingProjects ? 'starter.copyLoading' : 'starter.copyDescription'),
      disabled: id in loadingProjects,
    })),
  ];
}

/** Edits the `source` of `useProjectStarter`. */
export function StartFromField({ source, onChange }) {
  const { t } = useTranslation('capture');
  const options = useSourceOptions();
  const [isPicking, setIsPicking] = useState(false);
  const findOption = (key) => options.find((option) => getSourceKey(option.source) === key);

  return (
    <>
      <FieldBox
        label={t('starter.label')}
        value={(findOption(getSourceKey(source)) ?? options[0]).label}
        trailing={<Icon name="chevron-down" color="muted" />}
        onPress={() => setIsPicking(true)}
      />
      {source.projectId && (
        <SettingsRow
          label={t('starter.includeCompleted')}
          isOn={source.includesCompleted}
          onToggle={(includesCompleted) => onChange({ ...source, includesCompleted })}
          style={styles.toggle}
        />
      )}
      <OptionSheet
        isVisible={isPicking}
        title={t('starter.label')}
        options={options.map(({ source: optionSource, ...option }) => ({
          ...option,
          value: getSourceKey(optionSource),
        }))}
        value={getSourceKey(source)}
        onChange={(key) => onChange(findOption(key).source)}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.xs, paddingVertical: 0 },
});
