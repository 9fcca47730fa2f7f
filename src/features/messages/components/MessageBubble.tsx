import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Gradient } from '../../../shared/components/Gradient';
import { LinkedText } from '../../../shared/components/LinkedText';
import type { Photo } from '../../../shared/media/photo';
import { PhotoGrid } from '../../../shared/media/PhotoGrid';
import { gradients } from '../../../shared/theme/tokens';

interface MessageBubbleProps {
  text: string;
  photo: Photo | undefined;
  /** The name of the peer, if they sent the message. */
  senderName?: string;
  /** Squares the corner on the sender's side. */
  hasTail: boolean;
  isUnsent?: boolean;
  onLongPress: () => void;
  onRetryUpload?: () => void;
}

export function MessageBubble({
  text,
  photo,
  senderName,
  hasTail,
  isUnsent = false,
  onLongPress,
  onRetryUpload,
}: MessageBubbleProps) {
  const { t } = useTranslation('messages');
  const isOwn = senderName === undefined;

  return (
    <View
      className={clsx(
        'overflow-hidden rounded-bubble bg-cardBackground',
        photo ? 'w-[72%] p-1' : 'max-w-[80%]',
        hasTail && (isOwn ? 'rounded-br-md' : 'rounded-bl-md'),
      )}
    >
      {isOwn && (
        <Gradient colors={gradients.ownMessage} opacities={isUnsent ? [0.5, 0.5] : undefined} />
      )}
      {photo && (
        <PhotoGrid photos={[photo]} onLongPress={onLongPress} onRetryUpload={onRetryUpload} />
      )}
      {text ? (
        <Pressable
          accessibilityHint={senderName && t('message.from', { name: senderName })}
          accessibilityActions={[{ name: 'longpress', label: t('message.actions') }]}
          onAccessibilityAction={onLongPress}
          onLongPress={onLongPress}
          className={clsx('active:opacity-70', photo ? 'px-2.5 py-2' : 'px-4 py-3')}
        >
          <LinkedText color={isUnsent ? 'textSecondary' : 'textPrimary'}>{text}</LinkedText>
        </Pressable>
      ) : null}
    </View>
  );
}
