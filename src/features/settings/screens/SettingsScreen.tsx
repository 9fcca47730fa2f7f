import { useTranslation } from 'react-i18next';
import { getPlatform } from '../../../platform/platform';
import { Card } from '../../../shared/components/Card';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { Section } from '../../../shared/components/Section';
import { SettingsRow } from '../../../shared/components/SettingsRow';
import { Text } from '../../../shared/components/Text';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useAccount } from '../../../shared/session/sessionStore';
import { OperatorContact } from '../../auth/components/OperatorContact';
import { useSignOut } from '../../auth/hooks/useSignOut';
import { formatPhoneNumber } from '../../auth/phoneNumber';
import { AccountCard } from '../components/AccountCard';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation('settings');
  const { phone } = useAccount();
  const signOut = useSignOut();

  return (
    <Screen header={<DetailHeader title={t('title')} />}>
      <ScrollContent className="gap-5">
        <AccountCard />
        <Section title={t('sections.preferences')}>
          <Card isPadded={false}>
            <SettingsRow
              icon="notifications"
              title={t('notifications')}
              onPress={() => navigation.navigate('AlertSettings')}
            />
            <SettingsRow
              icon="ban"
              title={t('blockedUsers')}
              onPress={() => navigation.navigate('BlockList')}
            />
          </Card>
        </Section>
        <Section title={t('sections.about')}>
          <Card isPadded={false}>
            <SettingsRow
              icon="people"
              title={t('rules')}
              onPress={() => navigation.navigate('CommunityRules')}
            />
            <SettingsRow
              icon="lock-closed"
              title={t('privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
            <OperatorContact title={t('contact')} />
            <SettingsRow
              icon="information-circle"
              title={t('version')}
              value={getPlatform().appVersion}
            />
          </Card>
        </Section>
        <Section title={t('sections.account')}>
          <Card isPadded={false}>
            <SettingsRow icon="call" title={t('phone')} subtitle={formatPhoneNumber(phone)} />
            <SettingsRow icon="log-out" title={t('signOut')} onPress={signOut} />
            <SettingsRow
              isDestructive
              icon="trash"
              title={t('deleteAccount')}
              onPress={() => navigation.navigate('DeleteAccount', { phone })}
            />
          </Card>
        </Section>
        <Text variant="meta" className="px-2 text-center">
          {t('independence')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
