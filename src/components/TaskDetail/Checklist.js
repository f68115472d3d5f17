import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CHECKLIST_ITEM_COUNT } from '../../../domain/limits';
import { useChecklist } from '../../hooks/task/useChecklist';
import { spacing } from '../../theme/tokens';
import { ActionMenu } from '../ui/ActionMenu';
import { Chip } from '../ui/Chip';
import { FieldBox } from '../ui/FieldBox';
import { Text } from '../ui/Text';
import { ChecklistItem, NewChecklistItem } from './ChecklistItem';

export function ChecklistChip({ onPress }) {
  const { t } = useTranslation('task');
  return <Chip icon="check-square" label={t('fields.checklist')} onPress={onPress} />;
}

export function Checklist({ task, canEdit, autoFocus }) {
  const { t } = useTranslation('task');
  const { items, addItem, updateItem, moveItem, removeItem } = useChecklist(task);
  const [menuItemId, setMenuItemId] = useState(null);

  const doneCount = items.filter((item) => item.done).length;
  const isFull = items.length >= MAX_CHECKLIST_ITEM_COUNT;
  const menuIndex = items.findIndex((item) => item.id === menuItemId);
  const menuActions = [
    menuIndex > 0 && {
      label: t('checklist.moveUp'),
      icon: 'arrow-up',
      onPress: () => moveItem(menuItemId, menuIndex - 1),
    },
    menuIndex < items.length - 1 && {
      label: t('checklist.moveDown'),
      icon: 'arrow-down',
      onPress: () => moveItem(menuItemId, menuIndex + 1),
    },
    {
      label: t('common:remove'),
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => removeItem(menuItemId),
    },
  ];

  return (
    <FieldBox
      label={
        items.length > 0
          ? t('checklist.progress', { doneCount, itemCount: items.length })
          : t('fields.checklist')
      }
      style={styles.box}>
      <View style={styles.items}>
        {items.map((item) => (
          <ChecklistItem
            key={item.id}
            item={item}
            canEdit={canEdit}
            onChange={(fields) => updateItem(item.id, fields)}
            onOpenMenu={() => setMenuItemId(item.id)}
          />
        ))}
        {canEdit && !isFull && <NewChecklistItem autoFocus={autoFocus} onAdd={addItem} />}
      </View>
      {canEdit && isFull && (
        <Text variant="meta" color="muted">
          {t('checklist.limit', { count: MAX_CHECKLIST_ITEM_COUNT })}
        </Text>
      )}
      <ActionMenu
        isVisible={menuIndex !== -1}
        onClose={() => setMenuItemId(null)}
        title={items[menuIndex]?.text}
        actions={menuActions}
      />
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  box: { paddingBottom: spacing.xs },
  items: { marginTop: -spacing.xs, marginHorizontal: -spacing.lg },
});
