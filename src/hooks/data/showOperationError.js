import { describeError } from '../../locales/describeError';
import { i18n } from '../../locales/i18n';
import { navigationRef } from '../../services/navigationRef';
import { showToast } from '../../services/toast';

const UPGRADE_FEATURES_BY_REASON = {
  pro_required: undefined,
  over_member_limit: 'members',
  member_limit: 'members',
  storage_full: 'storage',
};

function getToastAction({ reason }, retry) {
  if (reason === 'network') return { actionLabel: i18n.t('common:retry'), onAction: retry };
  if (!(reason in UPGRADE_FEATURES_BY_REASON)) return {};
  const params = { feature: UPGRADE_FEATURES_BY_REASON[reason] };
  return {
    actionLabel: i18n.t('common:upgrade'),
    onAction: () => navigationRef.navigate('Upgrade', params),
  };
}

/** Shows `error` as a toast, with Retry or Upgrade where one of them helps. */
export function showOperationError(error, retry) {
  showToast({ message: describeError(error), tone: 'danger', ...getToastAction(error, retry) });
}
