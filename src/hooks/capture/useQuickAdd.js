import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TITLE_LENGTH } from '../../../domain/limits';
import { resolveDraft } from '../../../domain/quickAdd/draft';
import { toTaskFields } from '../../../domain/quickAdd/parseQuickAdd';
import { removeTokens } from '../../../domain/quickAdd/tokenizer';
import { showToast } from '../../services/toast';
import { closeQuickAdd } from '../../store/quickAddStore';
import { useAccount } from '../data/useAccount';
import { useEditableProjects } from '../data/useEditableProjects';
import { useNow } from '../data/useNow';
import { useProfile } from '../data/useProfile';
import { useTaskActions } from '../data/useTaskActions';
import { useProjectTags } from '../task/useProjectTags';
import { useOpenTask } from '../useOpenTask';
import { useInbox } from './useInbox';

/** The state of the quick-add form. The caller owns `text`, so that closing the form keeps it. */
export function useQuickAdd({ text, onChangeText, defaults, onCreated }) {
  const { t } = useTranslation('capture');
  const { userId } = useAccount();
  const { timezone: timeZone } = useProfile();
  const { createTask } = useTaskActions();
  const { inboxId, ensureInbox } = useInbox();
  const openTask = useOpenTask();
  const now = useNow();
  const projects = useEditableProjects().filter((project) => !project.isInbox);
  const [choices, setChoices] = useState(defaults);
  const [ignoredKeys, setIgnoredKeys] = useState([]);

  const draft = resolveDraft({ text, choices, ignoredKeys }, { now, timeZone, userId, projects });
  const excessLength = Math.max(0, draft.title.length - MAX_TITLE_LENGTH);
  const canSubmit = draft.title !== '' && excessLength === 0;

  const projectId = draft.project?.id ?? inboxId;
  const projectTags = useProjectTags(projectId);
  const getExistingSpelling = (tag) =>
    projectTags.find((existing) => existing.toLowerCase() === tag.toLowerCase()) ?? tag;

  function dismissTokens(tokens) {
    setIgnoredKeys([...ignoredKeys, ...tokens.map(({ key }) => key)]);
  }

  /** Applies a picker's `fields`, and deletes the typed words of `kind` that would override them. */
  function chooseFields(kind, fields) {
    const tokens = draft.tokens.filter((token) => token.kind === kind);
    if (tokens.length > 0) onChangeText(removeTokens(text, tokens));
    setChoices({ ...choices, ...fields });
  }

  function submitDraft({ staysOpen }) {
    if (!canSubmit) return;
    if (!draft.project) ensureInbox();
    const tags = draft.tags.map(getExistingSpelling);
    const taskId = createTask({ ...toTaskFields({ ...draft, tags }), projectId });
    if (onCreated) return onCreated(taskId);
    onChangeText('');
    setChoices(defaults);
    setIgnoredKeys([]);
    if (!staysOpen) closeQuickAdd();
    // The project that opened the form shows the new task as soon as the form closes.
    if (!staysOpen && projectId === defaults.projectId) return;
    showToast({
      message: t('quickAdd.added', { project: draft.project?.name ?? t('inbox.name') }),
      actionLabel: t('quickAdd.open'),
      onAction: staysOpen ? undefined : () => openTask(taskId),
    });
  }

  return { draft, projects, excessLength, canSubmit, dismissTokens, chooseFields, submitDraft };
}
