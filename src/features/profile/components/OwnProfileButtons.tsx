import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components/Chip';
import { IconButton } from '../../../shared/components/IconButton';

export function EditProfileButton() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  return (
    <Chip
      label={t('actions.edit')}
      accessibilityLabel={t('actions.editLabel')}
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
}

export function OwnProfileButtons({ newVisitorCount }: { newVisitorCount: number | undefined }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon="eye-outline"
        label={t('actions.visitors')}
        badgeCount={newVisitorCount}
        onPress={() => navigation.navigate('Visitors')}
      />
      <IconButton
        icon="gift-outline"
        label={t('actions.giftCode')}
        onPress={() => navigation.navigate('GiftCode')}
      />
      <IconButton
        icon="settings-outline"
        label={t('actions.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}
