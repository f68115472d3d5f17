import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchivedProjectsButton } from '../components/Home/ArchivedProjectsButton';
import { DueSoonStrip } from '../components/Home/DueSoonStrip';
import { HomeHeader } from '../components/Home/HomeHeader';
import { NewProjectSheet } from '../components/Home/NewProjectSheet';
import { ProjectList } from '../components/Home/ProjectList';
import { TodayBanner } from '../components/Home/TodayBanner';
import { InboxNotice } from '../components/Inbox/InboxNotice';
import { ReceivedInvitations } from '../components/Invitations/ReceivedInvitations';
import { QuickAddButton } from '../components/QuickAdd/QuickAddButton';
import { FirstSyncGate } from '../components/Sync/FirstSyncGate';
import { OverLimitNotices } from '../components/Team/OverLimitNotice';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { SectionTitle } from '../components/ui/SectionTitle';
import { Skeleton } from '../components/ui/Skeleton';
import { useProjects } from '../hooks/data/useProjects';
import { useIsLoadingAccount } from '../hooks/sync/useIsLoadingAccount';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const projects = useProjects();
  const isLoading = useIsLoadingAccount();
  const [isCreating, setIsCreating] = useState(false);
  const hasProjects = projects.length > 0;

  const startCreating = () => setIsCreating(true);
  const openProject = useCallback(
    (projectId) => navigation.navigate('Project', { projectId }),
    [navigation]
  );

  return (
    <Screen isScrollable header={<HomeHeader />} overlay={<QuickAddButton />}>
      <ReceivedInvitations />
      <OverLimitNotices />
      {hasProjects && (
        <>
          <TodayBanner />
          <InboxNotice />
          <DueSoonStrip />
          <SectionTitle
            title={t('projects.title')}
            action={
              <Button
                variant="soft"
                size="small"
                icon="plus"
                label={t('projects.new')}
                accessibilityLabel={t('newProject.title')}
                onPress={startCreating}
              />
            }
          />
          <ProjectList projects={projects} onOpen={openProject} />
        </>
      )}
      {!hasProjects && isLoading && <Skeleton count={4} height={88} />}
      {!hasProjects && !isLoading && (
        <FirstSyncGate>
          <EmptyState
            icon="grid"
            title={t('empty.title')}
            message={t('empty.message')}
            actionLabel={t('empty.action')}
            onAction={startCreating}>
            <Button
              variant="link"
              label={t('transfer:homeAction')}
              onPress={() => navigation.navigate('Import')}
            />
          </EmptyState>
        </FirstSyncGate>
      )}
      <ArchivedProjectsButton onOpen={openProject} />
      <NewProjectSheet
        isVisible={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={openProject}
      />
    </Screen>
  );
}
