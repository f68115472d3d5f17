import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

/** Holds the function that opens a task in the detail pane, or null where there is no pane. */
export const OpenTaskContext = createContext(null);

/** Returns `openTask(taskId)`, which uses the detail pane if there is one, else the Task screen. */
export function useOpenTask() {
  const navigation = useNavigation();
  const openInPane = useContext(OpenTaskContext);
  const openScreen = useCallback((taskId) => navigation.navigate('Task', { taskId }), [navigation]);
  return openInPane ?? openScreen;
}
