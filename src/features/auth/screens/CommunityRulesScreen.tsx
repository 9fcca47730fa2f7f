import { useTranslation } from 'react-i18next';
import { PolicyScreen } from '../../../shared/components/layout/PolicyScreen';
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
    <PolicyScreen
      title={t('rules.title')}
      headline={t('rules.headline')}
      introduction={t('rules.introduction')}
      clauses={rules.map(({ key, icon, color }) => ({
        icon,
        color,
        title: t(`rules.items.${key}.title`),
        body: t(`rules.items.${key}.body`),
      }))}
    >
      <Section title={t('rules.enforcementTitle')} className="my-3">
        <Text color="textSecondary">{t('rules.enforcement')}</Text>
      </Section>
      <OperatorContact title={t('rules.contact')} />
      <Text variant="meta" className="mt-2 text-center">
        {t('phone.independence')}
      </Text>
    </PolicyScreen>
  );
}
