import { useTranslation } from 'react-i18next';

import { useAccountExport } from '../../hooks/transfer/useAccountExport';
import { SettingsRow } from '../ui/SettingsRow';

export function ExportAccountRow() {
  const { t } = useTranslation('transfer');
  const { mutate: exportAccount, isPending } = useAccountExport();
  return (
    <SettingsRow
      icon="download"
      label={t('settings.export')}
      description={t(isPending ? 'settings.exporting' : 'settings.exportHint')}
      disabled={isPending}
      onPress={() => exportAccount()}
    />
  );
}
