import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigationRef } from '../../services/navigationRef';
import { showToast } from '../../services/toast';
import { SettingsRow } from '../ui/SettingsRow';
import { OperationSheet } from './OperationSheet';

/**
 * A row that leaves or deletes the subject of its screen, then returns to Home.
 * Beside the sheet's strings, `textKey` holds the row's `label` and `hint`, and the `done` toast.
 */
export function DestructiveRow({ icon, ...sheetProps }) {
  const { t } = useTranslation();
  const { textKey, textValues } = sheetProps;
  const [isConfirming, setIsConfirming] = useState(false);

  // The screen can be unmounted by then, so its own navigation object is not used.
  function returnHome() {
    navigationRef.navigate('Home');
    showToast({ message: t(`${textKey}.done`, textValues) });
  }

  return (
    <>
      <SettingsRow
        isDestructive
        icon={icon}
        label={t(`${textKey}.label`)}
        description={t(`${textKey}.hint`)}
        onPress={() => setIsConfirming(true)}
      />
      <OperationSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onSuccess={returnHome}
        {...sheetProps}
      />
    </>
  );
}
