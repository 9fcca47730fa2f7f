import { useNavigation } from '@react-navigation/native';
import { joinParagraphs } from '../../../shared/format/text';
import { WriteStatus } from '../../../shared/offline/WriteStatus';
import type { QueuedWrite } from '../../../shared/offline/writeType';
import { useAccount } from '../../../shared/session/sessionStore';
import { useCommentDraft } from '../hooks/useFeedDrafts';
import type { CommentPayload } from '../services/feedWrites';
import { CommentLayout } from './CommentLayout';

export function UnsentCommentRow({ write }: { write: QueuedWrite<CommentPayload> }) {
  const navigation = useNavigation();
  const account = useAccount();
  const { feedItemId, text } = write.payload;
  const { draft, updateDraft } = useCommentDraft(feedItemId);

  function editComment() {
    updateDraft({ text: joinParagraphs(draft.text, text) });
    navigation.navigate('Post', { feedItemId });
  }

  return (
    <CommentLayout
      author={account}
      text={text}
      footer={<WriteStatus write={write} onEdit={editComment} />}
    />
  );
}
