import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Matrix } from '../components/Matrix/Matrix';
import { AgendaList } from '../components/People/AgendaList';
import { FirstSyncGate } from '../components/Sync/FirstSyncGate';
import { Avatar } from '../components/ui/Avatar';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { Skeleton } from '../components/ui/Skeleton';
import { useAccount } from '../hooks/data/useAccount';
import { usePerson } from '../hooks/people/usePerson';
import { useIsLoadingAccount } from '../hooks/sync/useIsLoadingAccount';
import { useGoBack } from '../hooks/useGoBack';
import { spacing } from '../theme/tokens';

function UnknownPerson() {
  const { t } = useTranslation('people');
  const goBack = useGoBack();
  const isLoading = useIsLoadingAccount();
  return (
    <Screen isScrollable header={<ScreenHeader hasBack title={t('title')} />}>
      {isLoading ? (
        <Skeleton />
      ) : (
        <FirstSyncGate>
          <EmptyState
            icon="users"
            title={t('notShared.title')}
            message={t('notShared.message')}
            actionLabel={t('notShared.action')}
            onAction={goBack}
          />
        </FirstSyncGate>
      )}
    </Screen>
  );
}

export function PersonScreen({ route, navigation }) {
  const { userId: personId, view } = route.params;
  const { t } = useTranslation('people');
  const isSelf = useAccount().userId === personId;
  const { person, projectIds, isMatrixTask } = usePerson(personId);
  if (!person) return <UnknownPerson />;

  const isMatrixView = view === 'matrix';
  const header = (
    <ScreenHeader
      hasBack
      title={person.displayName}
      subtitle={t('sharedProjects', { count: projectIds.size })}
      actions={<Avatar name={person.displayName} size={44} />}
    />
  );

  return (
    <Screen header={header}>
      <SegmentedControl
        label={t('views.label')}
        options={[
          { value: 'agenda', label: t(isSelf ? 'views.overview' : 'views.agenda') },
          { value: 'matrix', label: t('views.matrix') },
        ]}
        value={isMatrixView ? 'matrix' : 'agenda'}
        onChange={(nextView) => navigation.setParams({ view: nextView })}
        style={styles.views}
      />
      {isMatrixView ? (
        <Matrix filter={isMatrixTask} />
      ) : (
        <AgendaList
          personId={personId}
          name={person.displayName.split(' ')[0]}
          projectIds={projectIds}
          onShowMatrix={() => navigation.setParams({ view: 'matrix' })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
