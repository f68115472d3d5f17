import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  isWorkingWeek,
  MAX_REPEAT_INTERVAL,
  REPEAT_UNITS,
  WORKING_WEEKDAYS,
} from '../../../domain/repeats/repeatSchema';
import { useRepeatForm } from '../../hooks/capture/useRepeatForm';
import { useTaskActions } from '../../hooks/data/useTaskActions';
import { formatDay } from '../../locales/format';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { WeekdayToggles } from './WeekdayToggles';

const ORIGINS = ['deadline', 'completion'];

export function RepeatSheet({ task, onClose }) {
  const { t } = useTranslation('capture');
  const { updateTask } = useTaskActions();
  const { rule, change, nextDay, updateRule } = useRepeatForm(task);

  function saveFields(fields) {
    updateTask(task.id, fields);
    onClose();
  }

  const footer = (
    <>
      <Button label={t('common:save')} disabled={!change} onPress={() => saveFields(change)} />
      {task.repeat && (
        <Button
          variant="link"
          label={t('repeat.stop')}
          onPress={() => saveFields({ repeat: null })}
        />
      )}
    </>
  );

  return (
    <Sheet isVisible onClose={onClose} title={t('repeat.title')} footer={footer}>
      <SegmentedControl
        label={t('repeat.title')}
        options={REPEAT_UNITS.map((value) => ({ value, label: t(`repeat.presets.${value}`) }))}
        value={rule.unit}
        onChange={(unit) => updateRule({ unit })}
      />
      <TextField
        label={t('repeat.interval')}
        inputMode="numeric"
        maxLength={String(MAX_REPEAT_INTERVAL).length}
        selectTextOnFocus
        value={rule.interval === 0 ? '' : String(rule.interval)}
        onChangeText={(text) => updateRule({ interval: Number(text.replace(/\D/g, '')) })}
        error={!change && t('repeat.invalidInterval', { max: MAX_REPEAT_INTERVAL })}
        trailing={
          <Text variant="bodyLarge" color="muted" style={styles.unit}>
            {t(`repeat.units.${rule.unit}`, { count: rule.interval })}
          </Text>
        }
      />
      {rule.unit === 'week' && (
        <View style={styles.weekdays}>
          <WeekdayToggles
            weekdays={rule.weekdays}
            onChange={(weekdays) => updateRule({ weekdays })}
          />
          <ChipRow>
            <Chip
              label={t('repeat.presets.weekdays')}
              isSelected={isWorkingWeek(rule)}
              onPress={() =>
                updateRule({ interval: 1, weekdays: isWorkingWeek(rule) ? [] : WORKING_WEEKDAYS })
              }
            />
          </ChipRow>
        </View>
      )}
      <SegmentedControl
        label={t('repeat.origin')}
        options={ORIGINS.map((value) => ({ value, label: t(`repeat.origins.${value}`) }))}
        value={rule.from}
        onChange={(from) => updateRule({ from })}
      />
      {nextDay && (
        <Text color="muted" align="center" aria-live="polite">
          {t('repeat.preview', {
            weekday: formatDay(nextDay, 'weekday'),
            day: formatDay(nextDay, 'withYear'),
          })}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  weekdays: { gap: spacing.xs },
  unit: { paddingRight: spacing.lg },
});
