import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../shared/components/Card';
import { Section } from '../../../../shared/components/Section';
import { Text } from '../../../../shared/components/Text';
import { useQueuedWrites } from '../../../../shared/offline/useQueuedWrites';
import { WriteStatus } from '../../../../shared/offline/WriteStatus';
import { restoreReplyDraft } from '../../services/forumDrafts';
import { type ReplyPayload, replyWrite } from '../../services/forumWrites';

/** Lists rejected replies outside their topics, which the user may not be able to open any more. */
export function RejectedReplies() {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  const writes = useQueuedWrites(replyWrite).filter(({ status }) => status === 'rejected');

  function editReply(payload: ReplyPayload) {
    restoreReplyDraft(payload);
    navigation.navigate('Topic', { topicId: payload.topicId });
  }

  if (writes.length === 0) {
    return null;
  }
  return (
    <Section title={t('categories.unsentReplies')} className="mb-6">
      {writes.map((write) => (
        <Card key={write.id} className="gap-2">
          <Text variant="meta" numberOfLines={1}>
            {t('replies.inTopic', { title: write.payload.topicTitle })}
          </Text>
          <Text numberOfLines={3}>{write.payload.body}</Text>
          <WriteStatus write={write} onEdit={() => editReply(write.payload)} />
        </Card>
      ))}
    </Section>
  );
}
