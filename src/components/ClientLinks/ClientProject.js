import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useViewFilter } from '../../hooks/matrix/useViewFilter';
import { spacing } from '../../theme/tokens';
import { PROJECT_VIEWS } from '../Project/projectViews';
import { ViewHeader } from '../Project/ViewHeader';
import { PinnedContent } from '../ui/PinnedContent';
import { Screen } from '../ui/Screen';
import { ClientFooter } from './ClientFooter';
import { ClientOfflineNotice } from './ClientOfflineNotice';

const VIEW_NAMES = ['matrix', 'calendar'];

export function ClientProject({ project, viewName, onChangeView }) {
  const { t } = useTranslation('matrix');
  const isInProject = useCallback((task) => task.projectId === project.id, [project.id]);
  const { filter, emptyReason, filterProps } = useViewFilter(isInProject, false);
  const view = VIEW_NAMES.includes(viewName) ? viewName : 'matrix';
  const ProjectView = PROJECT_VIEWS[view];

  const options = VIEW_NAMES.map((value) => ({ value, label: t(`views.${value}`) }));
  const switcher = { label: t('views.label'), options, value: view, onChange: onChangeView };
  const header = (
    <ViewHeader
      title={project.name}
      switcher={switcher}
      filterProps={{ ...filterProps, project }}
      menuActions={[]}
    />
  );

  return (
    <Screen maxWidth={null} header={header} footer={<ClientFooter />}>
      <PinnedContent>
        <ClientOfflineNotice style={styles.notice} />
      </PinnedContent>
      <ProjectView project={project} filter={filter} emptyReason={emptyReason} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
