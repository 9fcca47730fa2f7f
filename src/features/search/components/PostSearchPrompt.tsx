import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCategories } from '../../../shared/api/useCategories';
import { Chip } from '../../../shared/components/Chip';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { categoryStyles } from '../../forum/categoryStyles';

/** Replaces the results until a query is typed. It is at the top, since the keyboard is open. */
export function PostSearchPrompt() {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const categories = useCategories().data;

  return (
    <ScrollContent>
      <View>
        <EmptyState
          isCompact
          icon="search-outline"
          title={t('startTitle')}
          message={t('startMessage')}
        />
      </View>
      <View className="mt-1 flex-row flex-wrap justify-center gap-2">
        {categories?.map(({ id, name, icon }) => (
          <Chip
            key={id}
            icon={categoryStyles[icon].icon}
            label={name}
            onPress={() => navigation.navigate('TopicList', { categoryId: id })}
          />
        ))}
      </View>
    </ScrollContent>
  );
}
