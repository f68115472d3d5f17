import { dequal } from 'dequal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { useOpenCounts } from '../../hooks/home/useHomeTasks';
import { ProjectCard } from './ProjectCard';

// Home stays mounted under a project, so an edit there should re-render one card only.
const MemoizedProjectCard = memo(ProjectCard, dequal);

export function ProjectList({ projects, onOpen }) {
  const getOpenCount = useOpenCounts();
  return (
    <View style={styles.list}>
      {projects.map((project) => (
        <MemoizedProjectCard
          key={project.id}
          project={project}
          openCounts={QUADRANTS.map((quadrant) => getOpenCount(project.id, quadrant))}
          onOpen={onOpen}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
});
