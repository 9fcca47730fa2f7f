import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ErrorText } from '../../../shared/components/forms/ErrorText';
import { IconTile } from '../../../shared/components/IconTile';
import { BottomBar } from '../../../shared/components/layout/BottomBar';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getCodeErrorMessage } from '../../auth/getCodeErrorMessage';
import { useRequestCode } from '../../auth/hooks/useRequestCode';
import { formatPhoneNumber } from '../../auth/phoneNumber';

const sections = [
  {
    key: 'deleted',
    color: 'destructive',
    items: [
      { key: 'profile', icon: 'person' },
      { key: 'messages', icon: 'chatbubble' },
      { key: 'activity', icon: 'people' },
    ],
  },
  {
    key: 'kept',
    color: 'primary',
    items: [
      { key: 'posts', icon: 'newspaper' },
      { key: 'reports', icon: 'flag' },
      { key: 'phone', icon: 'call' },
    ],
  },
] as const;

export function DeleteAccountScreen({ navigation, route }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('safety');
  const { phone } = route.params;
  const codeRequest = useRequestCode('accountDeletion');

  function requestCode() {
    codeRequest.mutate(phone, {
      onSuccess: (request) => navigation.navigate('ConfirmDeletion', request),
    });
  }

  const footer = (
    <BottomBar>
      {codeRequest.error ? (
        <ErrorText message={getCodeErrorMessage(codeRequest.error)} />
      ) : (
        <Text variant="meta" className="text-center">
          {t('deletion.codeHint', { phone: formatPhoneNumber(phone) })}
        </Text>
      )}
      <Button
        variant="destructive"
        label={t('deletion.requestCode')}
        isBusy={codeRequest.isPending}
        onPress={requestCode}
      />
    </BottomBar>
  );

  return (
    <Screen header={<DetailHeader title={t('deletion.title')} />} footer={footer}>
      <ScrollContent className="gap-5">
        <View className="gap-2">
          <Text role="heading" variant="title">
            {t('deletion.headline')}
          </Text>
          <Text color="textSecondary">{t('deletion.introduction')}</Text>
        </View>
        {sections.map(({ key, color, items }) => (
          <Section key={key} title={t(`deletion.sections.${key}`)}>
            <Card className="gap-3.5">
              {items.map((item) => (
                <View key={item.key} className="flex-row items-center gap-3">
                  <IconTile icon={item.icon} color={color} size={36} />
                  <Text variant="bodySmall" color="textSecondary" className="flex-1">
                    {t(`deletion.items.${item.key}`)}
                  </Text>
                </View>
              ))}
            </Card>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
