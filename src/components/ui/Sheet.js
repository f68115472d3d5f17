import { useEffect, useRef } from 'react';
import { Modal, Platform } from 'react-native';

import { SheetPanel } from './SheetPanel';

/**
 * A bottom sheet on phones and a dialog on wide screens. `onHidden` runs once it has left the
 * screen, which is the earliest that iOS can present another modal.
 */
export function Sheet({ isVisible, onClose, onHidden, title, label, ...panelProps }) {
  const wasVisible = useRef(false);

  // Android's Modal has no onDismiss event.
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) onHidden?.();
    wasVisible.current = isVisible;
  }, [isVisible, onHidden]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={Boolean(isVisible)}
      aria-label={label ?? title}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onHidden}>
      <SheetPanel title={title} onClose={onClose} {...panelProps} />
    </Modal>
  );
}
