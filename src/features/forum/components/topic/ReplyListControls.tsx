import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../../../shared/components/Button';
import { Icon } from '../../../../shared/components/Icon';
import { PressableScale } from '../../../../shared/components/PressableScale';
import { showErrorToast } from '../../../../shared/components/toast/toastStore';
import { colors, shadows } from '../../../../shared/theme/tokens';
import type { ReplyNavigation } from '../../hooks/useReplyWindow';

interface ReplyListControlsProps {
  replies: ReplyNavigation;
  newReplyCount: number;
  canJumpToLatest: boolean;
}

/** The server stops counting here. */
const maxNewReplyCount = 100;

/** The controls that float over the end of the reply list. */
export function ReplyListControls({
  replies,
  newReplyCount,
  canJumpToLatest,
}: ReplyListControlsProps) {
  const { t } = useTranslation('forum');

  return (
    <>
      {newReplyCount > 0 && (
        <View aria-live="polite" className="absolute bottom-3.5 self-center">
          <Button
            size="small"
            icon="arrow-down"
            label={
              newReplyCount < maxNewReplyCount
                ? t('replies.newCount', { count: newReplyCount })
                : t('replies.manyNew')
            }
            isBusy={replies.isJumping}
            onPress={replies.showNewReplies}
          />
        </View>
      )}
      {canJumpToLatest && (
        <PressableScale
          aria-label={t('replies.jumpToLatest')}
          onPress={() => replies.showLatest(showErrorToast)}
          className="absolute bottom-3 right-gutter h-11 w-11 items-center justify-center rounded-full bg-elevatedBackground"
          style={{ boxShadow: shadows.floating }}
        >
          {replies.isJumping ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon name="chevron-down" size={22} />
          )}
        </PressableScale>
      )}
    </>
  );
}
