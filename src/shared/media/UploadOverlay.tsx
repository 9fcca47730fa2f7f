import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../components/Icon';
import { ProgressBar } from '../components/ProgressBar';
import { Text } from '../components/Text';
import { useUpload } from './uploads';

interface UploadOverlayProps {
  photoId: string;
  onRetry: () => void;
}

/** Covers its parent with the progress of a photo's upload, or with Retry after a failure. */
export function UploadOverlay({ photoId, onRetry }: UploadOverlayProps) {
  const { t } = useTranslation(['media', 'common']);
  const upload = useUpload(photoId);

  if (upload?.status === 'uploading') {
    return (
      <View className="absolute inset-0 justify-center gap-1.5 bg-backdrop px-[20%]">
        <Text aria-hidden variant="metaStrong" className="text-center">
          {t('percent', { percent: Math.round(upload.progress * 100) })}
        </Text>
        <ProgressBar label={t('uploading')} progress={upload.progress} />
      </View>
    );
  }
  if (upload?.status === 'failed') {
    return (
      <Pressable
        role="button"
        aria-label={t('retryUpload')}
        onPress={onRetry}
        className="absolute inset-0 items-center justify-center gap-1 bg-backdrop active:opacity-80"
      >
        <Icon name="refresh" size={24} />
        <Text variant="metaStrong">{t('common:actions.retry')}</Text>
      </Pressable>
    );
  }
  return null;
}
