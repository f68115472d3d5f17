import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PERIOD_UNITS } from '../../../domain/reports/periods';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { OptionSheet } from '../ui/OptionSheet';
import { SegmentedControl } from '../ui/SegmentedControl';

function ProjectSelector({ selection }) {
  const { t } = useTranslation('reports');
  const [isOpen, setIsOpen] = useState(false);
  const label = selection.project?.name ?? t('allProjects');
  const projectOptions = selection.allProjects.map(({ id, name, archived }) => ({
    value: id,
    label: name,
    description: archived ? t('archived') : undefined,
  }));

  return (
    <View style={styles.project}>
      <Chip
        icon="chevron-down"
        tone="primary"
        label={label}
        accessibilityLabel={t('labelWithValue', { label: t('project'), value: label })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('project')}
        options={[{ value: null, label: t('allProjects') }, ...projectOptions]}
        value={selection.input.projectId}
        onChange={selection.selectProject}
      />
    </View>
  );
}

/** `selection` is the result of useReportSelection. */
export function ReportControls({ selection }) {
  const { t } = useTranslation('reports');
  const { input, offset, selectUnit, selectOffset } = selection;
  const { isNarrow } = useLayout();
  return (
    <View style={styles.controls}>
      <SegmentedControl
        label={t('units.label')}
        options={PERIOD_UNITS.map((unit) => ({ value: unit, label: t(`units.${unit}`) }))}
        value={input.unit}
        onChange={selectUnit}
      />
      <View style={styles.row}>
        <ProjectSelector selection={selection} />
        {offset < 0 && !isNarrow && (
          <Button
            variant="link"
            label={t(`current.${input.unit}`)}
            onPress={() => selectOffset(0)}
          />
        )}
        <IconButton
          icon="chevron-left"
          variant="outlined"
          label={t(`previous.${input.unit}`)}
          onPress={() => selectOffset(offset - 1)}
        />
        <IconButton
          icon="chevron-right"
          variant="outlined"
          label={t(`next.${input.unit}`)}
          disabled={offset === 0}
          onPress={() => selectOffset(offset + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  project: { flex: 1, alignItems: 'flex-start' },
});
