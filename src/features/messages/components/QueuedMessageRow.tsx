import { View } from 'react-native';
import { retryWrite } from '../../../shared/offline/writeQueue';
import { WriteStatus } from '../../../shared/offline/WriteStatus';
import { moveToDraft } from '../store/messageDraft';
import { showQueuedMessageMenu } from '../services/messageMenus';
import type { QueuedMessage } from '../services/sendMessageWrite';
import { MessageBubble } from './MessageBubble';

export function QueuedMessageRow({ write }: { write: QueuedMessage }) {
  return (
    <View className="items-end gap-1 pb-2">
      <MessageBubble
        text={write.payload.text}
        photo={write.photos[0]}
        hasTail
        isUnsent
        onLongPress={() => showQueuedMessageMenu(write)}
        onRetryUpload={() => retryWrite(write.id)}
      />
      <WriteStatus write={write} align="end" onEdit={() => moveToDraft(write)} />
    </View>
  );
}
