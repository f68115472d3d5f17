import { TaskDetail } from '../components/TaskDetail/TaskDetail';
import { useGoBack } from '../hooks/useGoBack';

export function TaskScreen({ route }) {
  const goBack = useGoBack();
  return <TaskDetail taskId={route.params.taskId} onClose={goBack} />;
}
