import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useArchivedProjects } from '../../hooks/data/useArchivedProjects';
import { ActionMenu } from '../ui/ActionMenu';
import { Button } from '../ui/Button';

export function ArchivedProjectsButton({ onOpen }) {
  const { t } = useTranslation('teams');
  const projects = useArchivedProjects();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  if (projects.length === 0) return null;

  return (
    <>
      <Button
        variant="link"
        icon="archive"
        label={t('archived.open', { count: projects.length })}
        onPress={() => setIsMenuVisible(true)}
        style={styles.button}
      />
      <ActionMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('archived.title')}
        actions={projects.map(({ id, name }) => ({
          label: name,
          icon: 'archive',
          onPress: () => onOpen(id),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
