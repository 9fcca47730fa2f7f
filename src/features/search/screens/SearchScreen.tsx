import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../shared/components/forms/SearchField';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { FriendSuggestions } from '../../friends/components/FriendSuggestions';
import { UserSearchResults } from '../../messages/components/UserSearchResults';
import { PostSearchPrompt } from '../components/PostSearchPrompt';
import { PostSearchResults } from '../components/PostSearchResults';

const scopes = ['topic', 'reply', 'user'] as const;
type Scope = (typeof scopes)[number];

function SearchResults({ scope, text }: { scope: Scope; text: string }) {
  if (text.trim() === '') {
    return scope === 'user' ? <FriendSuggestions /> : <PostSearchPrompt />;
  }
  return scope === 'user' ? (
    <UserSearchResults text={text} />
  ) : (
    <PostSearchResults key={scope} postType={scope} text={text} />
  );
}

export function SearchScreen() {
  const { t } = useTranslation('search');
  const [text, setText] = useState('');
  const [scope, setScope] = useState<Scope>('topic');

  return (
    <Screen
      header={
        <DetailHeader>
          <SearchField autoFocus label={t('label')} value={text} onChangeText={setText} />
        </DetailHeader>
      }
    >
      <SegmentedControl
        label={t('scope')}
        options={scopes.map((value) => ({ value, label: t(`scopes.${value}`) }))}
        value={scope}
        onChange={setScope}
        className="mx-gutter mb-3"
      />
      <SearchResults scope={scope} text={text} />
    </Screen>
  );
}
