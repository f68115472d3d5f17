import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPlanLimits } from '../../../domain/plans';
import { useNow } from '../../hooks/data/useNow';
import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { useInviteForm } from '../../hooks/teams/useInviteForm';
import { describeError } from '../../locales/describeError';
import { UpgradePrompt } from '../Billing/UpgradePrompt';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';
import { InviteFields } from './InviteFields';

function MemberLimitPrompt({ projectId, error }) {
  const { isPro } = useProjectAccess(projectId);
  const message = describeError(error);
  if (isPro) return <Notice tone="warning" message={message} />;
  return <UpgradePrompt feature="members" projectId={projectId} message={message} />;
}

export function InviteRow({ project }) {
  const { t } = useTranslation('teams');
  const { readOnlyReason } = useProjectAccess(project.id);
  const now = useNow();
  // The sheet hides while Upgrade is open, and returns with the typed addresses.
  const isFocused = useIsFocused();
  const [isInviting, setIsInviting] = useState(false);
  const form = useInviteForm(project, () => setIsInviting(false));
  // A refusal is out of date once an upgrade has raised the limit.
  const isAtLimit = form.limitError?.details.limit === getPlanLimits(project, now).memberCount;

  function openSheet() {
    form.clearLimitError();
    setIsInviting(true);
  }

  function getDescription() {
    if (project.archived) return t('invite.archivedHint');
    return readOnlyReason ? describeError({ reason: readOnlyReason }) : t('invite.hint');
  }

  const footer = isAtLimit ? (
    <Button
      variant="link"
      label={t('invite.editAddresses')}
      onPress={() => form.clearLimitError()}
    />
  ) : (
    <Button label={t('invite.submit')} isLoading={form.isSending} onPress={form.submitForm} />
  );

  return (
    <>
      <SettingsRow
        icon="user-plus"
        label={t('invite.title')}
        description={getDescription()}
        disabled={Boolean(readOnlyReason)}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isInviting && isFocused}
        onClose={() => setIsInviting(false)}
        title={t('invite.title')}
        footer={footer}>
        {isAtLimit ? (
          <MemberLimitPrompt projectId={project.id} error={form.limitError} />
        ) : (
          <InviteFields form={form} />
        )}
      </Sheet>
    </>
  );
}
