import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSearch } from '../../../shared/api/useUserSearch';
import { SearchField } from '../../../shared/components/forms/SearchField';
import { IconButton } from '../../../shared/components/IconButton';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import type { ScreenProps } from '../../../shared/navigation/types';
import { CandidateList } from '../components/CandidateList';
import { FriendSuggestions } from '../components/FriendSuggestions';
import { useFriendRequestCount } from '../hooks/useFriendRequests';

function SearchResults({ text }: { text: string }) {
  const { t } = useTranslation('friends');
  const query = useUserSearch(text);

  return (
    <CandidateList
      query={query}
      candidates={query.data?.map((user) => ({ user, subtitle: `@${user.username}` }))}
      empty={
        <EmptyState
          icon="search-outline"
          title={t('find.noResultsTitle')}
          message={t('find.noResultsMessage')}
        />
      }
    />
  );
}

export function FindFriendsScreen({ navigation }: ScreenProps<'FindFriends'>) {
  const { t } = useTranslation('friends');
  const [text, setText] = useState('');
  const requestCount = useFriendRequestCount();
  const requestsButton = (
    <IconButton
      icon="mail-outline"
      label={t('requests.title')}
      badgeCount={requestCount}
      onPress={() => navigation.navigate('FriendRequests', undefined, { pop: true })}
    />
  );

  return (
    <Screen header={<DetailHeader title={t('find.title')} actions={requestsButton} />}>
      <SearchField
        label={t('find.search')}
        value={text}
        onChangeText={setText}
        className="mx-gutter mb-4"
      />
      {text.trim() === '' ? <FriendSuggestions /> : <SearchResults text={text} />}
    </Screen>
  );
}
