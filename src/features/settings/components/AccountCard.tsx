import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { UserRow } from '../../../shared/components/users/UserRow';
import { useAccount } from '../../../shared/session/sessionStore';

export function AccountCard() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const account = useAccount();

  return (
    <Card>
      <UserRow
        user={account}
        subtitle={`@${account.username}`}
        avatarSize={52}
        trailing={
          <Button
            variant="secondary"
            size="small"
            label={t('edit')}
            accessibilityLabel={t('editLabel')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        }
      />
    </Card>
  );
}
