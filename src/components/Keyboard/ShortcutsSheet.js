import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useShortcutStore } from '../../store/shortcutStore';
import { spacing } from '../../theme/tokens';
import { Chip } from '../ui/Chip';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const KEYS_BY_GROUP = {
  anywhere: {
    palette: ['Ctrl / ⌘', 'K'],
    newTask: ['N'],
    search: ['/'],
    undo: ['Ctrl / ⌘', 'Z'],
    list: ['?'],
  },
  matrix: {
    focus: ['↑', '↓', '←', '→'],
    open: ['Enter'],
    close: ['Esc'],
    quadrant: ['1', '2', '3', '4'],
    reorder: ['Alt', '↑ / ↓'],
    complete: ['C'],
    select: ['X'],
    menu: ['M'],
    delete: ['Delete'],
  },
  gantt: { shift: ['← / →'], resize: ['Shift', '← / →'] },
};

export function ShortcutsSheet({ onClose }) {
  const { t } = useTranslation('matrix');
  const { allowsSingleKeys, setAllowsSingleKeys } = useShortcutStore();
  return (
    <Sheet isVisible onClose={onClose} title={t('shortcuts.title')}>
      {Object.entries(KEYS_BY_GROUP).map(([group, keysByAction]) => (
        <View key={group} style={styles.group}>
          <Text variant="label" color="muted" role="heading" aria-level={3}>
            {t(`shortcuts.groups.${group}`)}
          </Text>
          {Object.entries(keysByAction).map(([action, keys]) => (
            <View key={action} style={styles.row}>
              <Text style={styles.action}>{t(`shortcuts.actions.${action}`)}</Text>
              {keys.map((key) => (
                <Chip key={key} size="small" label={key} />
              ))}
            </View>
          ))}
        </View>
      ))}
      <SettingsRow
        label={t('shortcuts.singleKeys')}
        description={t('shortcuts.singleKeysHint')}
        isOn={allowsSingleKeys}
        onToggle={setAllowsSingleKeys}
        style={styles.toggle}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, padding: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  action: { flex: 1 },
  toggle: { paddingHorizontal: spacing.xs },
});
