import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../../shared/components/layout/BottomBar';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { QueryFallback } from '../../../shared/components/states/QueryFallback';
import { UnavailableState } from '../../../shared/components/states/UnavailableState';
import { Text } from '../../../shared/components/Text';
import type { ScreenProps } from '../../../shared/navigation/types';
import { MessageComposer } from '../components/MessageComposer';
import { ThreadSkeleton } from '../components/MessageSkeletons';
import { QueuedMessageRow } from '../components/QueuedMessageRow';
import { ThreadBody } from '../components/ThreadBody';
import { ThreadHeader } from '../components/ThreadHeader';
import { useQueuedMessages, useThread } from '../hooks/useThread';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { t } = useTranslation('messages');
  const { query, thread } = useThread(route.params.userId);
  const queuedMessages = useQueuedMessages(route.params.userId);

  if (!thread) {
    return (
      <Screen header={<DetailHeader />}>
        <ScrollContent>
          <QueryFallback
            query={query}
            skeleton={<ThreadSkeleton />}
            unavailable={
              <UnavailableState
                title={t('thread.unavailableTitle')}
                message={t('thread.unavailableMessage')}
              />
            }
          />
          {queuedMessages.map((write) => (
            <QueuedMessageRow key={write.id} write={write} isEditable={false} />
          ))}
        </ScrollContent>
      </Screen>
    );
  }

  const { peer } = thread;
  const footer = peer.isDeleted ? (
    <BottomBar className="bg-backgroundInset">
      <Text variant="bodySmall" color="textTertiary" className="py-3 text-center">
        {t('thread.peerDeleted')}
      </Text>
    </BottomBar>
  ) : (
    <MessageComposer peer={peer} />
  );

  return (
    <Screen header={<ThreadHeader peer={peer} />} footer={footer}>
      <ThreadBody key={peer.id} thread={thread} />
    </Screen>
  );
}
