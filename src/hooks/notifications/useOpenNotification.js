import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { SUMMARY_TYPE } from '../../../domain/notifications/bursts';
import { useEngine } from '../data/useEngine';
import { useOpenTask } from '../useOpenTask';

/** Returns a function that marks a notification as read and opens its subject. */
export function useOpenNotification() {
  const engine = useEngine();
  const navigation = useNavigation();
  const openTask = useOpenTask();

  return useCallback(
    ({ id, type, readAt, taskId, projectId }) => {
      if (type === SUMMARY_TYPE) {
        navigation.navigate('Notifications');
        return;
      }
      if (!readAt) engine.update('notification', id, { readAt: Date.now() });

      if (taskId) openTask(taskId);
      else if (engine.getRow('project', projectId)) navigation.navigate('Project', { projectId });
      else navigation.navigate('Invitations');
    },
    [engine, navigation, openTask]
  );
}
