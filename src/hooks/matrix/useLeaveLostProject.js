import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../services/toast';

/** Returns to Home once a project that the screen has shown is gone from the device. */
export function useLeaveLostProject(hasProject) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hadProject = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hadProject.current && !hasProject) {
        showToast({ message: t('errors.no_access'), tone: 'danger' });
        navigation.navigate('Home');
      }
      hadProject.current = hasProject;
    }, [hasProject, navigation, t])
  );
}
