import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { useAccountId } from '../../../shared/session/sessionStore';
import { feedListProps } from '../components/feedListProps';
import { useTimeline } from './useFeedItems';

/** The `PagedList` props of a profile's Timeline tab. */
export function useTimelineList(userId: string, isEnabled: boolean) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const isOwn = useAccountId() === userId;
  const query = useTimeline(userId, isEnabled);
  const createAction = {
    label: t('post.create'),
    onPress: () => navigation.navigate('CreatePost'),
  };

  return {
    ...feedListProps,
    query,
    items: query.data,
    empty: (
      <EmptyState
        isCompact
        icon="football-outline"
        title={t('timeline.emptyTitle')}
        message={t(isOwn ? 'timeline.ownEmptyMessage' : 'timeline.emptyMessage')}
        action={isOwn ? createAction : undefined}
      />
    ),
  };
}
