import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../../shared/components/Card';
import { IconLabel } from '../../../../shared/components/IconLabel';
import { IconTile } from '../../../../shared/components/IconTile';
import { Text } from '../../../../shared/components/Text';
import { formatCompactCount } from '../../../../shared/format/numbers';
import { formatRelativeTime } from '../../../../shared/format/time';
import { useNow } from '../../../../shared/hooks/useNow';
import { categoryStyles } from '../../categoryStyles';
import type { Category } from '../../types';

export function CategoryCard({ category }: { category: Category }) {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  const now = useNow(60_000);
  const { id, name, description, topicCount, latestTopic } = category;

  return (
    <Card onPress={() => navigation.navigate('TopicList', { categoryId: id })} className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconTile {...categoryStyles[category.icon]} />
        <View className="flex-1">
          <Text variant="rowTitleLarge" numberOfLines={1}>
            {name}
          </Text>
          {description ? (
            <Text variant="meta" numberOfLines={2}>
              {description}
            </Text>
          ) : null}
        </View>
        <IconLabel
          icon="chatbubbles-outline"
          text={formatCompactCount(topicCount)}
          label={t('topicCount', { count: topicCount })}
        />
      </View>
      {latestTopic ? (
        <View className="flex-row gap-3">
          <Text variant="meta" color="textSecondary" numberOfLines={1} className="flex-1">
            {latestTopic.title}
          </Text>
          <Text variant="meta">
            {formatRelativeTime(latestTopic.lastReplyAt, { now, isShort: true })}
          </Text>
        </View>
      ) : (
        <Text variant="meta">{t('categories.noTopics')}</Text>
      )}
    </Card>
  );
}
