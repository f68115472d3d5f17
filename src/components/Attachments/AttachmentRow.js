import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { usePreviewUrl } from '../../hooks/attachments/useAttachmentUrl';
import { useEngine } from '../../hooks/data/useEngine';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useLayout } from '../../hooks/useLayout';
import { describeError } from '../../locales/describeError';
import { formatFileSize } from '../../locales/format';
import { useTheme } from '../../theme/ThemeContext';
import { TOUCH_TARGET, radius, spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MEDIA_ICONS = { image: 'image', video: 'film', audio: 'music' };

function Thumbnail({ attachment }) {
  const { colors } = useTheme();
  const { data: url } = usePreviewUrl(attachment);
  const [mediaType] = attachment.mimeType.split('/');
  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.soft }]}>
      {url ? (
        <Image source={{ uri: url }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={MEDIA_ICONS[mediaType] ?? 'file-text'} color="link" />
      )}
    </View>
  );
}

function UploadState({ attachment: { state, reason, progress, sizeBytes, isQueued } }) {
  const { t } = useTranslation('attachments');
  const isOnline = useIsOnline();

  if (state === 'uploading' && isQueued) {
    return <ProgressBar progress={progress} label={t('uploading')} style={styles.progress} />;
  }
  const descriptions = {
    ready: formatFileSize(sizeBytes),
    waiting: t(isOnline ? 'waiting' : 'waitingOffline'),
    uploading: t('uploading'),
    failed: describeError({ reason: reason ?? 'upload_incomplete' }),
  };
  return (
    <Text variant="meta" color={state === 'failed' ? 'danger' : 'muted'}>
      {descriptions[state]}
    </Text>
  );
}

export function AttachmentRow({ attachment, canRemove, onOpen, onRemove }) {
  const { t } = useTranslation('attachments');
  const engine = useEngine();
  const { hasLargeText } = useLayout();
  const { id, fileName: name, state, isQueued } = attachment;
  return (
    <View role="listitem" style={styles.row}>
      <Touchable disabled={state !== 'ready'} onPress={onOpen} style={styles.file}>
        {!hasLargeText && <Thumbnail attachment={attachment} />}
        <View style={styles.details}>
          <Text variant="row" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <UploadState attachment={attachment} />
        </View>
      </Touchable>
      {state === 'failed' && isQueued && (
        <IconButton
          icon="refresh-cw"
          iconSize={16}
          color="link"
          label={t('retry', { name })}
          onPress={() => engine.uploads.retry(id)}
        />
      )}
      {canRemove && (
        <IconButton
          icon="x"
          iconSize={16}
          color="muted"
          label={t('common:removeNamed', { name })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  file: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: spacing.md,
    borderRadius: radius.control,
  },
  thumbnail: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  details: { flex: 1 },
  progress: { marginVertical: spacing.xs },
});
