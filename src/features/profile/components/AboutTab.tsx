import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { LinkedText } from '../../../shared/components/LinkedText';
import { SettingsRow } from '../../../shared/components/SettingsRow';
import { Text } from '../../../shared/components/Text';
import { formatNumber } from '../../../shared/format/numbers';
import { formatDate } from '../../../shared/format/time';
import { getAccount } from '../../../shared/session/sessionStore';

export function AboutTab({ profile, isOwn }: { profile: Schema<'Profile'>; isOwn: boolean }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { about, role, createdAt, topicCount, replyCount } = profile;

  return (
    <View className="gap-2.5">
      <Card className="gap-3">
        {about ? (
          <LinkedText>{about}</LinkedText>
        ) : (
          <Text color="textTertiary">{t(isOwn ? 'about.ownEmpty' : 'about.empty')}</Text>
        )}
        {isOwn && !about && (
          <Button
            variant="secondary"
            size="small"
            icon="create-outline"
            label={t('about.write')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        )}
      </Card>
      <Card isPadded={false}>
        <SettingsRow icon="calendar" title={t('about.joined')} value={formatDate(createdAt)} />
        <SettingsRow icon="newspaper" title={t('about.topics')} value={formatNumber(topicCount)} />
        <SettingsRow
          icon="chatbubble"
          title={t('about.replies')}
          value={formatNumber(replyCount)}
        />
        {role === 'moderator' && (
          <SettingsRow
            icon="shield-checkmark"
            title={t('about.role')}
            value={t('about.moderator')}
          />
        )}
      </Card>
      {isOwn && (
        <Card isPadded={false}>
          <SettingsRow
            isDestructive
            icon="trash"
            title={t('actions.deleteAccount')}
            onPress={() => navigation.navigate('DeleteAccount', { phone: getAccount().phone })}
          />
        </Card>
      )}
    </View>
  );
}
