import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Schema } from '../../../../shared/api/schema';
import { Icon } from '../../../../shared/components/Icon';
import { Text } from '../../../../shared/components/Text';
import { getDisplayName } from '../../../../shared/format/users';

interface QuoteBlockProps {
  source: Schema<'QuoteSource'> | undefined;
  onPress: (sequence: number) => void;
}

const blockClassName = 'rounded-row bg-background px-3 py-2.5';

export function QuoteBlock({ source, onPress }: QuoteBlockProps) {
  const { t } = useTranslation('forum');

  if (!source) {
    return (
      <View className={clsx(blockClassName, 'flex-row items-center gap-2')}>
        <Icon name="eye-off-outline" size={16} color="textTertiary" />
        <Text variant="bodySmall" color="textTertiary">
          {t('post.quoteUnavailable')}
        </Text>
      </View>
    );
  }
  const name = getDisplayName(source.author);
  return (
    <Pressable
      role="button"
      aria-label={t('post.goToQuote', { name, excerpt: source.excerpt })}
      onPress={() => onPress(source.sequence)}
      className={clsx(blockClassName, 'gap-0.5 active:opacity-70')}
    >
      <Text variant="metaStrong" color="primary" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="bodySmall" color="textSecondary" numberOfLines={3}>
        {source.excerpt}
      </Text>
    </Pressable>
  );
}
