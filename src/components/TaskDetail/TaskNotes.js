import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useAccount } from '../../hooks/data/useAccount';
import { FieldBox } from '../ui/FieldBox';
import { IconButton } from '../ui/IconButton';
import { MarkdownText } from './MarkdownText';
import { NotesEditor } from './NotesEditor';
import { ReplacedNotes } from './ReplacedNotes';

function NotesView({ notes, canEdit, onEdit }) {
  const { t } = useTranslation('task');

  if (notes.trim() === '') {
    return (
      <FieldBox
        label={t('fields.notes')}
        placeholder={t(canEdit ? 'notes.placeholder' : 'notes.empty')}
        disabled={!canEdit}
        onPress={onEdit}
      />
    );
  }
  // The text is not a button, so that screen readers and the keyboard reach the links inside it.
  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={canEdit ? onEdit : undefined}
        style={styles.text}>
        <FieldBox label={t('fields.notes')}>
          <MarkdownText text={notes} isSelectable={!canEdit} />
        </FieldBox>
      </Pressable>
      {canEdit && (
        <IconButton
          icon="edit-2"
          iconSize={14}
          color="muted"
          label={t('notes.edit')}
          onPress={onEdit}
          style={styles.edit}
        />
      )}
    </View>
  );
}

export function TaskNotes({ task, project, canEdit }) {
  const { isClient } = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      {isEditing && canEdit ? (
        <NotesEditor task={task} onDone={() => setIsEditing(false)} />
      ) : (
        <NotesView notes={task.notes} canEdit={canEdit} onEdit={() => setIsEditing(true)} />
      )}
      {Boolean(task.notesReplacedAt) && !isClient && (
        <ReplacedNotes task={task} project={project} canEdit={canEdit} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { cursor: 'auto', outlineWidth: 0, outlineStyle: 'solid' },
  edit: { position: 'absolute', top: -3, right: 0 },
});
