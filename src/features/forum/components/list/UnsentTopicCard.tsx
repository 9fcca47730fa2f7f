import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../../shared/components/Card';
import { Text } from '../../../../shared/components/Text';
import { PhotoGrid } from '../../../../shared/media/PhotoGrid';
import { retryWrite } from '../../../../shared/offline/writeQueue';
import { WriteStatus } from '../../../../shared/offline/WriteStatus';
import type { QueuedWrite } from '../../../../shared/offline/writeType';
import { restoreTopicDraft } from '../../services/forumDrafts';
import type { TopicPayload } from '../../services/forumWrites';

export function UnsentTopicCard({ write }: { write: QueuedWrite<TopicPayload> }) {
  const navigation = useNavigation();
  const { payload, photos } = write;

  function editTopic() {
    restoreTopicDraft(payload);
    navigation.navigate('NewTopic', { categoryId: payload.categoryId });
  }

  return (
    <Card className="mb-3 gap-2.5">
      <Text variant="rowTitle" color="textSecondary">
        {payload.values.title}
      </Text>
      {photos.length > 0 && (
        <PhotoGrid photos={photos} onRetryUpload={() => retryWrite(write.id)} />
      )}
      <WriteStatus write={write} onEdit={editTopic} />
    </Card>
  );
}
