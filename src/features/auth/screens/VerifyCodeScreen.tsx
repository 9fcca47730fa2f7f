import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../../shared/api/apiError';
import { Button } from '../../../shared/components/Button';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { FormScreen } from '../../../shared/components/layout/FormScreen';
import { Text } from '../../../shared/components/Text';
import type { ScreenProps } from '../../../shared/navigation/types';
import { startSession } from '../../../shared/session/session';
import { CodeForm } from '../components/CodeForm';
import { formatPhoneNumber } from '../phoneNumber';

export function VerifyCodeScreen({ navigation, route }: ScreenProps<'VerifyCode'>) {
  const { t } = useTranslation('auth');
  const { phone } = route.params;

  function showSuspension(error: unknown) {
    if (hasErrorCode(error, 'suspended')) {
      navigation.replace('Suspension', { phone, suspendedUntil: error.details.suspendedUntil });
    }
  }

  return (
    <FormScreen header={<DetailHeader />}>
      <View className="items-start">
        <Text role="heading" variant="titleLarge">
          {t('code.title')}
        </Text>
        <Text color="textSecondary" className="mt-3.5">
          {t('code.sentTo', { phone: formatPhoneNumber(phone) })}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t('code.changeNumber')}
          onPress={() => navigation.goBack()}
          className="-ml-4 -mt-1.5"
        />
      </View>
      <CodeForm
        request={route.params}
        purpose="signIn"
        onVerified={(session) => session && startSession(session)}
        onError={showSuspension}
      />
    </FormScreen>
  );
}
