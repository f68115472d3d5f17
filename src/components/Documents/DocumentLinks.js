import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findDocumentLinks, removeLink } from '../../../domain/integrations/documentLinks';
import { useTaskActions } from '../../hooks/data/useTaskActions';
import { openUrl } from '../../services/openUrl';
import { showToast } from '../../services/toast';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { FieldBox } from '../ui/FieldBox';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TYPE_STYLES = {
  document: { icon: 'file-text', tone: 'primary' },
  spreadsheet: { icon: 'table', tone: 'success' },
  slides: { icon: 'monitor', tone: 'warning' },
  design: { icon: 'pen-tool', tone: 'danger' },
  storage: { icon: 'cloud', tone: 'primary' },
  link: { icon: 'link', tone: 'neutral' },
};

function LinkCard({ link, onRemove }) {
  const { t } = useTranslation();
  const { icon, tone } = TYPE_STYLES[link.type];
  const { ink, tint } = useTheme().tones[tone];
  return (
    <View role="listitem" style={styles.row}>
      <Touchable role="link" onPress={() => openUrl(link.url)} style={[styles.row, styles.link]}>
        <View style={[styles.tile, { backgroundColor: tint }]}>
          <Icon name={icon} color={ink} />
        </View>
        <View style={styles.names}>
          <Text variant="row" numberOfLines={1}>
            {link.name}
          </Text>
          <Text variant="meta" color="muted" numberOfLines={1}>
            {link.name === link.serviceName ? link.host : link.serviceName}
          </Text>
        </View>
      </Touchable>
      {onRemove && (
        <IconButton
          icon="x"
          iconSize={16}
          color="muted"
          label={t('removeNamed', { name: link.name })}
          onPress={() => onRemove(link)}
        />
      )}
    </View>
  );
}

/** Cards for the document links in a task's notes. */
export function DocumentLinks({ task, canEdit }) {
  const { t } = useTranslation('integrations');
  const { updateTask } = useTaskActions();
  const links = useMemo(() => findDocumentLinks(task.notes), [task.notes]);
  if (links.length === 0) return null;

  function removeCard({ url }) {
    const notes = removeLink(task.notes, url);
    updateTask(task.id, { notes }, { baseNotes: task.notes });
    showToast({
      message: t('links.removed'),
      actionLabel: t('common:undo'),
      onAction: () => updateTask(task.id, { notes: task.notes }, { baseNotes: notes }),
    });
  }

  return (
    <FieldBox label={t('links.title')}>
      <View role="list" style={styles.list}>
        {links.map((link) => (
          <LinkCard key={link.url} link={link} onRemove={canEdit ? removeCard : undefined} />
        ))}
      </View>
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, marginTop: spacing.xs, marginRight: -spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, gap: 10, borderRadius: radius.control },
  tile: {
    width: TOUCH_TARGET,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  names: { flex: 1, paddingRight: spacing.md },
});
