import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions } from 'react-native';

import { useOpenAttachment, usePreviewUrl } from '../../hooks/attachments/useAttachmentUrl';
import { Button } from '../ui/Button';
import { ErrorState } from '../ui/ErrorState';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';

function FullImage({ attachment }) {
  const height = useWindowDimensions().height / 2;
  const { data: url, error, refetch } = usePreviewUrl(attachment);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!url) return <Skeleton count={1} height={height} />;
  return (
    <Image
      source={{ uri: url }}
      aria-label={attachment.fileName}
      resizeMode="contain"
      style={{ height }}
    />
  );
}

export function ImagePreview({ attachment, onClose }) {
  const { t } = useTranslation('attachments');
  const openAttachment = useOpenAttachment();
  return (
    <Sheet isVisible onClose={onClose} title={attachment.fileName}>
      <FullImage attachment={attachment} />
      <Button
        variant="soft"
        icon="external-link"
        label={t('openOriginal')}
        onPress={() => openAttachment(attachment)}
      />
    </Sheet>
  );
}
