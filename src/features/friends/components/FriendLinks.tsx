import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { SettingsRow } from '../../../shared/components/SettingsRow';
import { useFriendRequestCount } from '../hooks/useFriendRequests';

/** Links to the requests and to the search, above the user's own friends. */
export function FriendLinks() {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();
  const requestCount = useFriendRequestCount();

  return (
    <Card isPadded={false}>
      <SettingsRow
        icon="mail"
        title={t('requests.title')}
        subtitle={requestCount > 0 ? t('requests.waiting', { count: requestCount }) : undefined}
        badgeCount={requestCount}
        onPress={() => navigation.navigate('FriendRequests')}
      />
      <SettingsRow
        icon="person-add"
        title={t('find.title')}
        onPress={() => navigation.navigate('FindFriends')}
      />
    </Card>
  );
}
