import { useState } from 'react';

import { ConfirmSheet } from '../ui/ConfirmSheet';
import { SettingsRow } from '../ui/SettingsRow';

/**
 * A settings row that asks `question` (`{ title, message, confirmLabel }`) before `onConfirm`.
 * With `onTurnOn` it is a switch, which asks only before it turns off.
 */
export function ConfirmedRow({ question, onConfirm, onTurnOn, ...rowProps }) {
  const [isAsking, setIsAsking] = useState(false);

  function confirmAction() {
    setIsAsking(false);
    onConfirm();
  }

  const control = onTurnOn
    ? { onToggle: (isOn) => (isOn ? onTurnOn() : setIsAsking(true)) }
    : { onPress: () => setIsAsking(true) };

  return (
    <>
      <SettingsRow {...rowProps} {...control} />
      <ConfirmSheet
        {...question}
        isVisible={isAsking}
        onClose={() => setIsAsking(false)}
        onConfirm={confirmAction}
      />
    </>
  );
}
