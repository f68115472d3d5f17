import { createContext, use, useEffect, useRef, useState } from 'react';
import { Modal, Platform } from 'react-native';

import { FontScaleContext, MAX_FONT_SCALE } from '../../theme/FontScaleContext';
import { SheetPanel } from './SheetPanel';

/** Holds the enclosing sheet's `setIsCovered`, or null outside a sheet. */
const ParentSheetContext = createContext(null);

/**
 * A bottom sheet on phones and a dialog on wide screens. `onHidden` runs once it has left the
 * screen, which is the earliest that iOS can present another modal.
 */
export function Sheet({ isVisible, onClose, onHidden, title, label, ...panelProps }) {
  const wasVisible = useRef(false);
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = use(ParentSheetContext);

  // A browser would otherwise expose both modals to a screen reader.
  useEffect(() => {
    if (Platform.OS !== 'web' || !isVisible || !setIsParentCovered) return undefined;
    setIsParentCovered(true);
    return () => setIsParentCovered(false);
  }, [isVisible, setIsParentCovered]);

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
      aria-hidden={isCovered}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onHidden}>
      <ParentSheetContext value={setIsCovered}>
        <FontScaleContext value={MAX_FONT_SCALE}>
          <SheetPanel title={title} onClose={onClose} {...panelProps} />
        </FontScaleContext>
      </ParentSheetContext>
    </Modal>
  );
}
