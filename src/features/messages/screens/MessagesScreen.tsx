import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../../shared/components/FloatingButton';
import { Screen } from '../../../shared/components/layout/Screen';
import { TabHeader } from '../../../shared/components/layout/TabHeader';
import { PagedList } from '../../../shared/components/lists/PagedList';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { ConversationListSkeleton } from '../components/MessageSkeletons';
import { ConversationRow } from '../components/ConversationRow';
import { useConversationList } from '../hooks/useConversationList';

export function MessagesScreen() {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const { query, conversations } = useConversationList();
  const openRecipientPicker = () => navigation.navigate('RecipientPicker');

  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <PagedList
        query={query}
        items={conversations}
        keyExtractor={(conversation) => conversation.peer.id}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        gap={10}
        hasFloatingButton
        skeleton={<ConversationListSkeleton />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: openRecipientPicker }}
          />
        }
      />
      <FloatingButton label={t('newMessage')} onPress={openRecipientPicker} />
    </Screen>
  );
}
