import { View } from 'react-native';
import { Card } from '../../../../shared/components/Card';
import { Text } from '../../../../shared/components/Text';
import { UserRow } from '../../../../shared/components/users/UserRow';
import { WriteStatus } from '../../../../shared/offline/WriteStatus';
import type { QueuedWrite } from '../../../../shared/offline/writeType';
import { useSessionStore } from '../../../../shared/session/sessionStore';
import { restoreReplyDraft } from '../../services/forumDrafts';
import type { ReplyPayload } from '../../services/forumWrites';
import { QuoteBlock } from './QuoteBlock';

interface UnsentReplyCardProps {
  write: QueuedWrite<ReplyPayload>;
  onShowReply: (sequence: number) => void;
}

export function UnsentReplyCard({ write, onShowReply }: UnsentReplyCardProps) {
  const account = useSessionStore((state) => state.account);
  const { body, quote } = write.payload;

  return (
    <Card isPadded={false} className="gap-2.5 px-4 pb-3.5 pt-3">
      {account && <UserRow user={account} onPress={null} />}
      {quote && <QuoteBlock source={quote.source} onPress={onShowReply} />}
      <Text color="textSecondary">{body}</Text>
      <View className="min-h-9 justify-center">
        <WriteStatus write={write} onEdit={() => restoreReplyDraft(write.payload)} />
      </View>
    </Card>
  );
}
