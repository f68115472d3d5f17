import { dequal } from 'dequal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { useOpenCounts } from '../../hooks/home/useHomeTasks';
import { useDeferredRows } from '../../hooks/useDeferredRows';
import { ProjectCard } from './ProjectCard';

// More cards than fit below Home's other sections in a tall window.
const INITIAL_CARD_COUNT = 12;

// Home stays mounted under a project, so an edit there should re-render one card only.
const MemoizedProjectCard = memo(ProjectCard, dequal);

export function ProjectList({ projects, onOpen }) {
  const getOpenCount = useOpenCounts();
  const listedProjects = useDeferredRows(projects, INITIAL_CARD_COUNT);
  return (
    <View style={styles.list}>
      {listedProjects.map((project) => (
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
