import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { OperatorContact } from '../components/OperatorContact';

const rules = [
  { key: 'respect', icon: 'people', color: 'primary' },
  { key: 'hate', icon: 'heart', color: 'accentPink' },
  { key: 'violence', icon: 'hand-left', color: 'accentCoral' },
  { key: 'sexual', icon: 'eye-off', color: 'accentViolet' },
  { key: 'spam', icon: 'ticket', color: 'rewardAccent' },
  { key: 'privacy', icon: 'lock-closed', color: 'accentTeal' },
] as const;

export function CommunityRulesScreen() {
  const { t } = useTranslation('auth');
  return (
    <Screen header={<DetailHeader title={t('rules.title')} />}>
      <ScrollContent className="gap-3">
        <Text role="heading" variant="title">
          {t('rules.headline')}
        </Text>
        <Text color="textSecondary" className="mb-2">
          {t('rules.introduction')}
        </Text>
        {rules.map(({ key, icon, color }) => (
          <Card key={key} className="flex-row gap-3.5">
            <IconTile icon={icon} color={color} size={44} />
            <View className="flex-1 gap-1">
              <Text role="heading" variant="rowTitle">
                {t(`rules.items.${key}.title`)}
              </Text>
              <Text variant="bodySmall" color="textSecondary">
                {t(`rules.items.${key}.body`)}
              </Text>
            </View>
          </Card>
        ))}
        <Section title={t('rules.enforcementTitle')} className="my-3">
          <Text color="textSecondary">{t('rules.enforcement')}</Text>
        </Section>
        <OperatorContact title={t('rules.contact')} />
        <Text variant="meta" className="mt-2 text-center">
          {t('phone.independence')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
