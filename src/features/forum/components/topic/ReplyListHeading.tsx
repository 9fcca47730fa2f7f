import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../shared/components/Button';
import { Text } from '../../../../shared/components/Text';
import type { ReplyNavigation } from '../../hooks/useReplyWindow';
import { hasEarlierReplies } from '../../replyWindow';

/** Both forms have one height, because scroll anchoring does not make up for a list header. */
export function ReplyListHeading({ replies }: { replies: ReplyNavigation }) {
  const { t } = useTranslation('forum');
  const window = replies.query.data;

  return (
    <View className="mt-1 min-h-[52px] flex-row items-center gap-3">
      {window && hasEarlierReplies(window) ? (
        <>
          <View className="h-px flex-1 bg-divider" />
          <Button
            variant="text"
            size="small"
            icon="chevron-up"
            label={t('replies.showEarlier')}
            isBusy={replies.isLoadingEarlier}
            onPress={replies.loadEarlier}
          />
        </>
      ) : (
        <Text role="heading" variant="sectionLabel">
          {t('replies.heading')}
        </Text>
      )}
      <View className="h-px flex-1 bg-divider" />
    </View>
  );
}
