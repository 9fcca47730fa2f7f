import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../shared/components/IconButton';
import { DetailHeader } from '../../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../../shared/components/layout/Screen';
import { useCloseScreen } from '../../../../shared/navigation/useCloseScreen';
import { offersHighlights } from '../../highlights';
import { useReplyWindow } from '../../hooks/useReplyWindow';
import type { Reply, Topic } from '../../types';
import { OpeningPost } from './OpeningPost';
import { showReplyMenu, showTopicMenu } from './postMenus';
import { ReplyComposer, type ReplyComposerHandle } from './ReplyComposer';
import { ReplyList } from './ReplyList';

/** The scroll offset from which the header shows the topic's title instead of its category. */
const titleHeight = 60;

export function TopicThread({ topic, link }: { topic: Topic; link: { reply?: number } }) {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  const replies = useReplyWindow(topic, link);
  const closeScreen = useCloseScreen();
  const composerRef = useRef<ReplyComposerHandle>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const { id: topicId, title } = topic;

  // The posts are memoized, so the functions that they receive must keep their identity.
  const quoteReply = useCallback(({ id, sequence, author, body }: Reply) => {
    const source = { sequence, author, excerpt: body };
    composerRef.current?.startQuote({ replyId: id, source });
  }, []);
  const quoteTopic = useCallback(() => {
    const source = { sequence: 0, author: topic.author, excerpt: topic.body || topic.title };
    composerRef.current?.startQuote({ source });
  }, [topic]);
  const editReply = useCallback((reply: Reply) => composerRef.current?.startEdit(reply), []);
  const openReplyMenu = useCallback((reply: Reply) => showReplyMenu(reply, title), [title]);

  function openTopicMenu() {
    showTopicMenu(topic, { onShowStart: replies.showStart, onDeleted: closeScreen });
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
      footer={<ReplyComposer ref={composerRef} topic={topic} onSend={() => replies.showLatest()} />}
    >
      <ReplyList
        topicId={topicId}
        replies={replies}
        openingPost={<OpeningPost topic={topic} onQuote={quoteTopic} />}
        onScrollOffset={(offset) => setIsScrolled(offset > titleHeight)}
        onQuote={quoteReply}
        onEdit={editReply}
        onShowMenu={openReplyMenu}
        onShowReply={replies.showReply}
      />
    </Screen>
  );
}
