import { useTranslation } from 'react-i18next';
import { PolicyScreen } from '../../../shared/components/layout/PolicyScreen';
import { OperatorContact } from '../../auth/components/OperatorContact';

const items = [
  { key: 'stored', icon: 'server', color: 'primary' },
  { key: 'visible', icon: 'eye', color: 'accentTeal' },
  { key: 'photos', icon: 'images', color: 'accentPink' },
  { key: 'messages', icon: 'chatbubble', color: 'accentViolet' },
  { key: 'audio', icon: 'mic', color: 'accentCoral' },
  { key: 'providers', icon: 'paper-plane', color: 'primary' },
  { key: 'device', icon: 'phone-portrait', color: 'accentTeal' },
  { key: 'deletion', icon: 'trash', color: 'destructive' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  return (
    <PolicyScreen
      title={t('title')}
      headline={t('headline')}
      introduction={t('introduction')}
      clauses={items.map(({ key, icon, color }) => ({
        icon,
        color,
        title: t(`items.${key}.title`),
        body: t(`items.${key}.body`),
      }))}
    >
      <OperatorContact title={t('contact')} />
    </PolicyScreen>
  );
}
