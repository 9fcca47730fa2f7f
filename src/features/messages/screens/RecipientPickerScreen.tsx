import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../shared/api/schema';
import { SearchField } from '../../../shared/components/forms/SearchField';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import type { ScreenProps } from '../../../shared/navigation/types';
import { SuggestedPeers } from '../components/SuggestedPeers';
import { UserSearchResults } from '../components/UserSearchResults';
import { cachePeer } from '../services/messageCache';

export function RecipientPickerScreen({ navigation }: ScreenProps<'RecipientPicker'>) {
  const { t } = useTranslation('messages');
  const [text, setText] = useState('');

  function openThread(user: Schema<'UserSummary'>) {
    cachePeer(user);
    navigation.replace('Conversation', { userId: user.id });
  }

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
        <UserSearchResults text={text} onSelect={openThread} />
      ) : (
        <SuggestedPeers onSelect={openThread} />
      )}
    </Screen>
  );
}
