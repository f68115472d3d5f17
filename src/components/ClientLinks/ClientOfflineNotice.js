import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { Notice } from '../ui/Notice';

/** A client has no device copy, so comments and files cannot load during an outage. */
export function ClientOfflineNotice({ style }) {
  const { t } = useTranslation('clients');
  if (useIsOnline()) return null;
  return <Notice tone="warning" icon="wifi-off" message={t('offline')} style={style} />;
}
