import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../services/toast';
import { PROJECT_EXIT_MUTATION_KEY } from './projectExit';

/** Returns to Home once a project that the screen has shown is gone from the device. */
export function useLeaveLostProject(hasProject) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const hadProject = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hadProject.current && !hasProject) {
        const isVoluntary = queryClient.isMutating({ mutationKey: PROJECT_EXIT_MUTATION_KEY }) > 0;
        if (!isVoluntary) showToast({ message: t('errors.no_access'), tone: 'danger' });
        navigation.navigate('Home');
      }
      hadProject.current = hasProject;
    }, [hasProject, navigation, queryClient, t])
  );
}
