import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNotificationBadgeCount } from '../../features/notifications/hooks/useNotificationBadgeCount';
import { IconButton } from '../../shared/components/IconButton';

export function TabHeaderActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useNotificationBadgeCount();

  return (
    <>
      <IconButton
        icon="search-outline"
        label={t('header.search')}
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon="dice-outline"
        label={t('header.games')}
        onPress={() => navigation.navigate('GamesLobby')}
      />
      <IconButton
        icon="notifications-outline"
        label={t('header.notifications')}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Notifications')}
      />
    </>
  );
}
