import { useTranslation } from 'react-i18next';

import { useOperation } from '../../hooks/data/useOperation';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/**
 * Asks for confirmation, calls the server's `operation` with `input`, and closes on success.
 * Its strings are `title`, `message` and `confirm` under `textKey`, interpolated with `textValues`.
 */
export function OperationSheet({
  operation,
  input,
  mutationKey,
  textKey,
  textValues,
  onSuccess,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { mutate, isPending } = useOperation(operation, {
    mutationKey,
    onSuccess() {
      onClose();
      onSuccess?.();
    },
  });
  return (
    <ConfirmSheet
      title={t(`${textKey}.title`, textValues)}
      message={t(`${textKey}.message`, textValues)}
      confirmLabel={t(`${textKey}.confirm`)}
      isLoading={isPending}
      onConfirm={() => mutate(input)}
      onClose={onClose}
      {...sheetProps}
    />
  );
}
