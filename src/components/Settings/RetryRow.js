import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../ui/SettingsRow';
import { Text } from '../ui/Text';

/** Replaces the rows of a settings group that failed to load. */
export function RetryRow({ label, description, onRetry }) {
  const { t } = useTranslation();
  return (
    <SettingsRow
      icon="cloud-off"
      label={label ?? t('loadFailed')}
      description={description}
      trailing={
        <Text weight="bold" color="link">
          {t('retry')}
        </Text>
      }
      onPress={() => onRetry()}
    />
  );
}
