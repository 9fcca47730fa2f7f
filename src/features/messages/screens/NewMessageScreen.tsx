import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../shared/components/forms/SearchField';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import type { ScreenProps } from '../../../shared/navigation/types';
import { UserSearchResults } from '../components/UserSearchResults';

export function NewMessageScreen({ navigation }: ScreenProps<'NewMessage'>) {
  const { t } = useTranslation('messages');
  const [text, setText] = useState('');

  return (
    <Screen header={<DetailHeader title={t('newMessage')} />}>
      <SearchField
        autoFocus
        label={t('search.label')}
        value={text}
        onChangeText={setText}
        className="mx-gutter mb-4"
      />
      {text.trim() ? (
        <UserSearchResults
          text={text}
          onSelect={(user) => navigation.replace('Conversation', { userId: user.id })}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="people-outline"
            title={t('search.promptTitle')}
            message={t('search.promptMessage')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
