import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/data/useProfile';
import { useQuadrantName } from '../../hooks/useQuadrantName';
import { useToday } from '../../hooks/useToday';
import { describeRepeat } from '../../locales/describeRepeat';
import { formatAbsoluteDeadline } from '../../locales/format';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

/** One chip for each field of `draft`. A chip that came from typed words can be dismissed. */
export function DraftChips({ draft, onOpenPicker, onDismiss }) {
  const { t } = useTranslation('capture');
  const profile = useProfile();
  const { project, ownerId } = draft;
  const getQuadrantName = useQuadrantName(project);
  const clock = { timeZone: profile.timezone, today: useToday() };
  const deadlineText = formatAbsoluteDeadline(draft, clock, 'medium');
  const ownerName = ownerId && (project?.members[ownerId] ?? profile).displayName;

  function getChipProps(kind, value) {
    const label = t(`quickAdd.fields.${kind}`);
    const tokens = draft.tokens.filter(
      (token) => token.kind === kind && (kind !== 'tag' || token.value === value)
    );
    return {
      label: value ?? label,
      accessibilityLabel: value ? t('common:labelWithValue', { label, value }) : label,
      tone: value ? 'primary' : 'neutral',
      onRemove: tokens.length > 0 ? () => onDismiss(tokens) : undefined,
    };
  }

  return (
    <ChipRow>
      <Chip
        {...getChipProps('quadrant', getQuadrantName(draft.quadrant))}
        icon="grid"
        tone={`q${draft.quadrant}`}
        onPress={() => onOpenPicker('quadrant')}
      />
      <Chip
        {...getChipProps('date', deadlineText)}
        icon="calendar"
        onPress={() => onOpenPicker('date')}
      />
      {(ownerId !== null || project?.memberIds.length > 1) && (
        <Chip
          {...getChipProps('owner', ownerName)}
          icon="user"
          onPress={project && (() => onOpenPicker('owner'))}
        />
      )}
      {draft.repeat && (
        <Chip {...getChipProps('repeat', describeRepeat(draft.repeat))} icon="repeat" />
      )}
      {draft.tags.map((tag) => (
        <Chip key={tag} {...getChipProps('tag', tag)} icon="tag" />
      ))}
      <Chip
        {...getChipProps('project', project?.name ?? t('inbox.name'))}
        icon={project ? 'folder' : 'inbox'}
        tone={draft.projectId ? 'primary' : 'neutral'}
        onPress={() => onOpenPicker('project')}
      />
    </ChipRow>
  );
}
