import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import {
  PickerDeniedError,
  pickDocuments,
  pickPhotos,
  takePhoto,
} from '../../services/filePickers';
import { useServices } from '../data/useServices';
import { showFileError, useAttachFiles } from './useAttachFiles';

const SOURCES = [
  { name: 'documents', icon: 'folder', pickFiles: pickDocuments },
  { name: 'photos', icon: 'image', pickFiles: pickPhotos },
  { name: 'camera', icon: 'camera', pickFiles: takePhoto },
];

/** `chooseSource()` lets the user attach files to the task. `menuProps` belong on an ActionMenu. */
export function useFileSourceMenu(taskId) {
  const { t } = useTranslation('attachments');
  const { fileStore } = useServices();
  const attachFiles = useAttachFiles();
  const [isVisible, setIsVisible] = useState(false);

  async function attachFrom(pickFiles) {
    try {
      await attachFiles(taskId, await pickFiles());
    } catch (error) {
      if (!(error instanceof PickerDeniedError)) return showFileError('file_unreadable');
      const onAction = () => Linking.openSettings();
      showFileError('picker_denied', { actionLabel: t('openSettings'), onAction });
    }
  }

  function chooseSource() {
    if (!fileStore) showFileError('files_unavailable');
    // A browser's file dialog offers photos and the camera itself.
    else if (Platform.OS === 'web') attachFrom(pickDocuments);
    else setIsVisible(true);
  }

  const actions = SOURCES.map(({ name, icon, pickFiles }) => ({
    label: t(`sources.${name}`),
    icon,
    onPress: () => attachFrom(pickFiles),
  }));
  const menuProps = { isVisible, title: t('add'), actions, onClose: () => setIsVisible(false) };
  return { chooseSource, menuProps };
}
