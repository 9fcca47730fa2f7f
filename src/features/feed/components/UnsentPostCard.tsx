import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../shared/components/Card';
import { Text } from '../../../shared/components/Text';
import { UserRow } from '../../../shared/components/users/UserRow';
import { joinParagraphs } from '../../../shared/format/text';
import { PhotoGrid } from '../../../shared/media/PhotoGrid';
import { retryWrite } from '../../../shared/offline/writeQueue';
import { WriteStatus } from '../../../shared/offline/WriteStatus';
import type { QueuedWrite } from '../../../shared/offline/writeType';
import { useAccount } from '../../../shared/session/sessionStore';
import { usePostDraft } from '../hooks/useFeedDrafts';
import type { PhotoPostPayload } from '../services/feedWrites';

export function UnsentPostCard({ write }: { write: QueuedWrite<PhotoPostPayload> }) {
  const navigation = useNavigation();
  const account = useAccount();
  const { draft, updateDraft } = usePostDraft();
  const { caption } = write.payload;

  function editPost() {
    updateDraft({
      caption: joinParagraphs(draft.caption, caption),
      photos: [...draft.photos, ...write.photos],
    });
    navigation.navigate('CreatePost');
  }

  return (
    <Card className="mb-3 gap-2.5 pt-3">
      <UserRow user={account} />
      <PhotoGrid photos={write.photos} onRetryUpload={() => retryWrite(write.id)} />
      {caption !== '' && <Text numberOfLines={4}>{caption}</Text>}
      <WriteStatus write={write} onEdit={editPost} />
    </Card>
  );
}
