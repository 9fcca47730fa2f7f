import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../shared/api/schema';
import { Card } from '../../../shared/components/Card';
import type { IconName } from '../../../shared/components/Icon';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { Section } from '../../../shared/components/Section';
import { SwitchRow } from '../../../shared/components/SettingsRow';
import { QueryView } from '../../../shared/components/states/QueryView';
import { UserListSkeleton } from '../../../shared/components/states/Skeleton';
import { Text } from '../../../shared/components/Text';
import { AlertPermissionCard } from '../components/AlertPermissionCard';
import { useNotificationSettings } from '../hooks/useNotificationSettings';

const categories: { category: Schema<'NotificationCategory'>; icon: IconName }[] = [
  { category: 'messages', icon: 'chatbubble' },
  { category: 'forum', icon: 'newspaper' },
  { category: 'rooms', icon: 'mic' },
  { category: 'friends', icon: 'people' },
  { category: 'feed', icon: 'heart' },
  { category: 'trophies', icon: 'trophy' },
  { category: 'games', icon: 'dice' },
];

export function AlertSettingsScreen() {
  const { t } = useTranslation('notifications');
  const { query, mutedCategories, setCategoryEnabled } = useNotificationSettings();

  return (
    <Screen header={<DetailHeader title={t('settings.title')} />}>
      <QueryView
        query={query}
        skeleton={
          <Card>
            <UserListSkeleton count={categories.length} />
          </Card>
        }
      >
        {() => (
          <ScrollContent>
            <AlertPermissionCard />
            <Section title={t('settings.section')} className="mt-1">
              <Card isPadded={false} className="py-1.5">
                {categories.map(({ category, icon }) => (
                  <SwitchRow
                    key={category}
                    icon={icon}
                    title={t(`categories.${category}.title`)}
                    subtitle={t(`categories.${category}.description`)}
                    value={!mutedCategories.includes(category)}
                    onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
                  />
                ))}
              </Card>
              <Text variant="meta" className="px-1">
                {t('settings.note')}
              </Text>
            </Section>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
