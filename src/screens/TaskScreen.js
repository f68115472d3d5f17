import { LazyTaskDetail } from '../components/TaskDetail/LazyTaskDetail';
import { useGoBack } from '../hooks/useGoBack';

export function TaskScreen({ route, navigation }) {
  const goBack = useGoBack();
  return (
    <LazyTaskDetail
      taskId={route.params.taskId}
      tab={route.params.tab}
      onChangeTab={(tab) => navigation.setParams({ tab })}
      onClose={goBack}
    />
  );
}
