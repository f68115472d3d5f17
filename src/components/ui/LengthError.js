import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../locales/format';
import { Text } from './Text';

/** Says by how much a text exceeds `maxLength`. Renders nothing within the limit. */
export function LengthError({ length, maxLength }) {
  const { t } = useTranslation('task');
  if (length <= maxLength) return null;
  return (
    <Text role="alert" variant="meta" color="danger">
      {t('tooLong', { length: formatNumber(length), limit: formatNumber(maxLength) })}
    </Text>
  );
}
