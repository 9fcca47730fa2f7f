import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../shared/components/forms/SearchField';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { UserSearchResults } from '../../messages/components/UserSearchResults';
import { PostSearchResults } from '../components/PostSearchResults';

const scopes = ['topic', 'reply', 'user'] as const;
type Scope = (typeof scopes)[number];

function SearchResults({ scope, text }: { scope: Scope; text: string }) {
  const { t } = useTranslation('search');

  if (text.trim() === '') {
    return (
      <ScrollContent>
        <EmptyState icon="search-outline" title={t('startTitle')} message={t('startMessage')} />
      </ScrollContent>
    );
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
