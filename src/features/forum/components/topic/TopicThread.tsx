import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { InputHandle } from '../../../../shared/components/forms/Input';
import { IconButton } from '../../../../shared/components/IconButton';
import { DetailHeader } from '../../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../../shared/components/layout/Screen';
import { offersHighlights } from '../../highlights';
import { useReplyWindow } from '../../hooks/useReplyWindow';
import { type ReplyDraft, updateReplyDraft } from '../../services/forumDrafts';
import type { Reply, Topic } from '../../types';
import { OpeningPost } from './OpeningPost';
import { showReplyMenu, showTopicMenu } from './postMenus';
import { ReplyComposer } from './ReplyComposer';
import { ReplyList } from './ReplyList';

/** The scroll offset from which the header shows the topic's title instead of its category. */
const titleHeight = 60;

export function TopicThread({ topic, link }: { topic: Topic; link: { reply?: number } }) {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  const replies = useReplyWindow(topic, link);
  const inputRef = useRef<InputHandle>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const { id: topicId, title } = topic;

  const fillComposer = useCallback(
    (changes: Partial<ReplyDraft>) => {
      updateReplyDraft(topicId, { edit: undefined, ...changes });
      inputRef.current?.focus();
    },
    [topicId],
  );
  const quoteReply = useCallback(
    ({ id, sequence, author, body }: Reply) =>
      fillComposer({ quote: { replyId: id, source: { sequence, author, excerpt: body } } }),
    [fillComposer],
  );
  const openReplyMenu = useCallback(
    (reply: Reply) =>
      showReplyMenu(reply, title, () =>
        fillComposer({ edit: { replyId: reply.id, text: reply.body } }),
      ),
    [fillComposer, title],
  );

  function quoteTopic() {
    const source = { sequence: 0, author: topic.author, excerpt: topic.body || title };
    fillComposer({ quote: { source } });
  }

  function openTopicMenu() {
    showTopicMenu(topic, {
      onShowStart: replies.showStart,
      onEdit: () => navigation.navigate('EditTopic', { topicId }),
      onDeleted: () => navigation.goBack(),
    });
  }

  return (
    <Screen
      header={
        <DetailHeader
          title={isScrolled ? title : topic.categoryName}
          actions={
            <>
              {offersHighlights(topic) && (
                <IconButton
                  icon="pulse"
                  label={t('highlights.title')}
                  onPress={() => navigation.navigate('Highlights', { topicId })}
                />
              )}
              <IconButton
                icon="ellipsis-horizontal"
                label={t('topic.menu')}
                onPress={openTopicMenu}
              />
            </>
          }
        />
      }
      footer={
        <ReplyComposer topic={topic} inputRef={inputRef} onSend={() => replies.showLatest()} />
      }
    >
      <ReplyList
        topicId={topicId}
        replies={replies}
        openingPost={<OpeningPost topic={topic} onQuote={quoteTopic} />}
        onScrollOffset={(offset) => setIsScrolled(offset > titleHeight)}
        onQuote={quoteReply}
        onShowMenu={openReplyMenu}
        onShowReply={replies.showReply}
      />
    </Screen>
  );
}
