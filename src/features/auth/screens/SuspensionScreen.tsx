import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { SettingsRow } from '../../../shared/components/SettingsRow';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { formatDate, formatTime } from '../../../shared/format/time';
import type { ScreenProps } from '../../../shared/navigation/types';
import { OperatorContact } from '../components/OperatorContact';

export function SuspensionScreen({ navigation, route }: ScreenProps<'Suspension'>) {
  const { t } = useTranslation('auth');
  const { phone, suspendedUntil } = route.params;
  const message = suspendedUntil
    ? t('suspension.temporary', {
        date: formatDate(suspendedUntil),
        time: formatTime(suspendedUntil),
      })
    : t('suspension.permanent');

  return (
    <Screen header={<DetailHeader />}>
      <ScrollContent>
        <EmptyState
          icon={suspendedUntil ? 'hourglass-outline' : 'ban-outline'}
          iconColor={suspendedUntil ? 'warning' : 'destructive'}
          title={t('suspension.title')}
          message={message}
        />
        <View className="gap-3">
          <OperatorContact title={t('suspension.appeal')} />
          <Card isPadded={false}>
            <SettingsRow
              icon="shield-checkmark"
              title={t('rules.title')}
              onPress={() => navigation.navigate('CommunityRules')}
            />
            <SettingsRow
              isDestructive
              icon="trash"
              title={t('suspension.deleteAccount')}
              onPress={() => navigation.navigate('DeleteAccount', { phone })}
            />
          </Card>
        </View>
      </ScrollContent>
    </Screen>
  );
}
