import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { Text } from '../../../shared/components/Text';
import { useFriendSuggestions } from '../hooks/useFriendSuggestions';
import { CandidateList } from './CandidateList';

export function FriendSuggestions() {
  const { t } = useTranslation('friends');
  const query = useFriendSuggestions();
  const candidates = query.data?.map(({ user, mutualFriendCount: count }) => ({
    user,
    subtitle: count > 0 ? t('mutualFriends', { count }) : t('find.active'),
  }));

  return (
    <CandidateList
      query={query}
      candidates={candidates}
      header={
        candidates?.length ? (
          <Text role="heading" variant="sectionLabel" className="pb-3.5">
            {t('find.suggestions')}
          </Text>
        ) : undefined
      }
      empty={
        <EmptyState
          icon="people-outline"
          title={t('find.noSuggestionsTitle')}
          message={t('find.noSuggestionsMessage')}
        />
      }
    />
  );
}
