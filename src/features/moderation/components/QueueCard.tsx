import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { LiveTag } from '../../../shared/components/Tag';
import { Text } from '../../../shared/components/Text';
import { formatRelativeTime } from '../../../shared/format/time';
import { PhotoImage } from '../../../shared/media/PhotoImage';
import type { QueueEntry } from '../decisions';
import { DecisionButtons } from './DecisionButtons';
import { ReasonTags } from './ReasonTags';
import { ReportedAuthor } from './ReportedAuthor';

function ContentPreview({ title, text, images }: Schema<'ReportedContent'>) {
  const { t } = useTranslation('moderation');
  return (
    <View className="min-h-12 flex-row items-center gap-3 rounded-row bg-background py-2.5 pl-3 pr-2">
      {images[0] && (
        <View className="h-14 w-14 overflow-hidden rounded-tag bg-elevatedBackground">
          <PhotoImage photo={images[0]} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {text ? (
          <Text color="textSecondary" numberOfLines={2}>
            {text}
          </Text>
        ) : null}
        {images.length > 0 && (
          <Text variant="meta">{t('photoCount', { count: images.length })}</Text>
        )}
        {!title && !text && images.length === 0 && (
          <Text color="textTertiary">{t('queue.noPreview')}</Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textTertiary" />
    </View>
  );
}

export function QueueCard({ entry, onOpen }: { entry: QueueEntry; onOpen: () => void }) {
  const { t } = useTranslation('moderation');
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-start gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
          {entry.isLiveRoom && <LiveTag />}
          <ReasonTags reasons={entry.reasons} />
          <Text variant="meta">
            {t(`targetTypes.${entry.targetType}`)} · {formatRelativeTime(entry.createdAt)}
          </Text>
        </View>
        <Text variant="metaStrong" color="textPrimary" className="pt-[3px]">
          {t('reportCount', { count: entry.reportCount })}
        </Text>
      </View>
      <ReportedAuthor entry={entry} />
      <Pressable
        role="button"
        accessibilityHint={t('queue.openHint')}
        onPress={onOpen}
        className="active:opacity-70"
      >
        <ContentPreview {...entry.snapshot} />
      </Pressable>
      <DecisionButtons entry={entry} size="small" />
    </Card>
  );
}
