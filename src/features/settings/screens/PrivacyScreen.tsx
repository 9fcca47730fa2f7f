import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { Text } from '../../../shared/components/Text';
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
    <Screen header={<DetailHeader title={t('title')} />}>
      <ScrollContent className="gap-3">
        <Text role="heading" variant="title">
          {t('headline')}
        </Text>
        <Text color="textSecondary" className="mb-2">
          {t('introduction')}
        </Text>
        {items.map(({ key, icon, color }) => (
          <Card key={key} className="gap-2.5">
            <View className="flex-row items-center gap-3">
              <IconTile icon={icon} color={color} size={36} />
              <Text role="heading" variant="rowTitle" className="flex-1">
                {t(`items.${key}.title`)}
              </Text>
            </View>
            <Text variant="bodySmall" color="textSecondary">
              {t(`items.${key}.body`)}
            </Text>
          </Card>
        ))}
        <OperatorContact title={t('contact')} />
      </ScrollContent>
    </Screen>
  );
}
