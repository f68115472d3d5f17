import { useTranslation } from 'react-i18next';

import { describeError } from '../../locales/describeError';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { FORMAT_ICONS } from './formatIcons';
import { TransferScreen } from './TransferScreen';

export function ImportStart({ error, isReading, onChooseFile }) {
  const { t } = useTranslation('transfer');
  const footer = (
    <>
      {error && (
        <Notice
          tone="danger"
          title={error.reason !== 'network' && t('start.failed')}
          message={describeError(error)}
        />
      )}
      <Button
        icon="upload"
        label={t(isReading ? 'start.reading' : 'start.choose')}
        isLoading={isReading}
        onPress={onChooseFile}
      />
    </>
  );

  return (
    <TransferScreen title={t('title')} footer={footer}>
      <EmptyState isCompact icon="upload" title={t('start.title')} message={t('start.message')} />
      <SettingsGroup title={t('start.sources')} footer={t('start.footer')}>
        {Object.entries(FORMAT_ICONS).map(([format, icon]) => (
          <SettingsRow
            key={format}
            icon={icon}
            label={t(`formats.${format}.name`)}
            description={t(`formats.${format}.hint`)}
          />
        ))}
      </SettingsGroup>
    </TransferScreen>
  );
}
