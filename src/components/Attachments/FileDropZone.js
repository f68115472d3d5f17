import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAttachFiles } from '../../hooks/attachments/useAttachFiles';
import { subscribeToFileDrop } from '../../services/fileDrop';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Attaches the files that a browser user drops or pastes on `children`. */
export function FileDropZone({ taskId, isEnabled, children }) {
  const { t } = useTranslation('attachments');
  const { colors } = useTheme();
  const attachFiles = useAttachFiles();
  const zoneRef = useRef(null);
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return subscribeToFileDrop(zoneRef.current, {
      onFiles: (files) => attachFiles(taskId, files),
      onDragChange: setIsDragging,
    });
  }, [isEnabled, taskId, attachFiles]);

  return (
    <View ref={zoneRef} style={styles.zone}>
      {children}
      {isDragging && (
        <View style={[styles.hint, { backgroundColor: colors.soft, borderColor: colors.link }]}>
          <Icon name="upload-cloud" size={36} color="link" />
          <Text variant="card" color="link">
            {t('dropHint')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  zone: { flex: 1 },
  hint: {
    position: 'absolute',
    inset: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
});
