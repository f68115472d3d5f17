import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_INVITATION_BATCH_SIZE, parseEmailList } from '../../../domain/teams/invitations';
import { listMembersByRole } from '../../../domain/teams/membership';
import { useRow } from '../data/useRow';
import { useSendInvitations } from './useSendInvitations';

const EMPTY_VALUES = { text: '', selectedEmails: [], role: 'editor' };

/** State of the invitation form. It lives outside the sheet, so closing the sheet loses nothing. */
export function useInviteForm(project, onSent) {
  const { t } = useTranslation('teams');
  const team = useRow('team', project.teamId);
  const [values, setValues] = useState(EMPTY_VALUES);
  const [fieldError, setFieldError] = useState(null);
  const request = useSendInvitations({
    inlineReasons: ['member_limit'],
    onSuccess() {
      setValues(EMPTY_VALUES);
      onSent();
    },
  });

  function updateValues(fields) {
    setValues({ ...values, ...fields });
    setFieldError(null);
  }

  function toggleTeammate(email) {
    const others = values.selectedEmails.filter((selectedEmail) => selectedEmail !== email);
    updateValues({
      selectedEmails: values.selectedEmails.includes(email) ? others : [...others, email],
    });
  }

  function getFieldError(emails, [invalidEntry]) {
    if (invalidEntry) return t('invite.invalid', { entry: invalidEntry });
    if (emails.length === 0) return t('invite.required');
    if (emails.length > MAX_INVITATION_BATCH_SIZE)
      return t('invite.tooMany', { limit: MAX_INVITATION_BATCH_SIZE });
    return null;
  }

  function submitForm() {
    const parsed = parseEmailList(values.text);
    const emails = [...parsed.emails, ...values.selectedEmails];
    const error = getFieldError(emails, parsed.invalidEntries);
    setFieldError(error);
    if (!error) request.mutate({ projectId: project.id, emails, role: values.role });
  }

  const teamMembers = team ? listMembersByRole(team) : [];
  return {
    values,
    fieldError,
    limitError: request.error?.reason === 'member_limit' ? request.error : null,
    teammates: teamMembers.filter(({ id }) => !project.memberIds.includes(id)),
    isSending: request.isPending,
    clearLimitError: request.reset,
    updateValues,
    toggleTeammate,
    submitForm,
  };
}
