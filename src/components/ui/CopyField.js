import { useTranslation } from 'react-i18next';

import { useCopyText } from '../../hooks/useCopyText';
import { FieldBox } from './FieldBox';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function CopyField({ label, value, hint, numberOfLines, style }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <FieldBox
      label={label}
      style={style}
      trailing={
        <IconButton
          icon="copy"
          color="link"
          label={t('copyNamed', { name: label })}
          onPress={() => copyText(value)}
        />
      }>
      <Text selectable numberOfLines={numberOfLines} ellipsizeMode="middle">
        {value}
      </Text>
      {Boolean(hint) && (
        <Text variant="meta" color="muted">
          {hint}
        </Text>
      )}
    </FieldBox>
  );
}
