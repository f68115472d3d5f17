import { LazyTaskDetail } from '../components/TaskDetail/LazyTaskDetail';
import { useGoBack } from '../hooks/useGoBack';

export function TaskScreen({ route }) {
  const goBack = useGoBack();
  return <LazyTaskDetail taskId={route.params.taskId} onClose={goBack} />;
}
