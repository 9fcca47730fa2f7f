import { View } from 'react-native';
import { retryWrite } from '../../../shared/offline/writeQueue';
import { WriteStatus } from '../../../shared/offline/WriteStatus';
import { moveToDraft } from '../store/messageDraft';
import { showQueuedMessageMenu } from './messageMenus';
import type { QueuedMessage } from '../services/sendMessageWrite';
import { MessageBubble } from './MessageBubble';

interface QueuedMessageRowProps {
  write: QueuedMessage;
  /** False where the thread has no composer. */
  isEditable: boolean;
}

export function QueuedMessageRow({ write, isEditable }: QueuedMessageRowProps) {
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
      <WriteStatus
        write={write}
        align="end"
        onEdit={isEditable ? () => moveToDraft(write) : undefined}
      />
    </View>
  );
}
