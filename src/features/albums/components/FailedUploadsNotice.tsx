import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Notice } from '../../../shared/components/Notice';
import { retryWrite } from '../../../shared/offline/writeQueue';
import type { AlbumUpload } from '../services/albumWrites';

export function FailedUploadsNotice({ uploads }: { uploads: AlbumUpload[] }) {
  const { t } = useTranslation(['albums', 'common']);
  const failedUploads = uploads.filter(({ status }) => status === 'rejected');
  if (failedUploads.length === 0) {
    return null;
  }
  return (
    <Notice
      icon="alert-circle"
      color="destructive"
      message={t('uploads.failedCount', { count: failedUploads.length })}
      trailing={
        <Button
          variant="text"
          size="small"
          label={t('common:actions.retry')}
          onPress={() => failedUploads.forEach(({ id }) => retryWrite(id))}
          className="-mr-3"
        />
      }
      className="mx-gutter mb-3"
    />
  );
}
