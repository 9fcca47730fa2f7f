import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../../shared/api/apiError';
import { Button } from '../../../shared/components/Button';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { FormScreen } from '../../../shared/components/layout/FormScreen';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { showToast } from '../../../shared/components/toast/toastStore';
import type { ScreenProps } from '../../../shared/navigation/types';
import { endSession } from '../../../shared/session/session';
import { CodeForm } from '../../auth/components/CodeForm';
import { formatPhoneNumber } from '../../auth/phoneNumber';

export function ConfirmDeletionScreen({ navigation, route }: ScreenProps<'ConfirmDeletion'>) {
  const { t } = useTranslation(['safety', 'auth']);

  async function returnToSignIn(message: string) {
    // A suspended user has no session, and the server may already have closed a member's.
    if (navigation.isFocused()) {
      navigation.popToTop();
    }
    await endSession();
    showToast(message);
  }

  function handleMissingAccount(error: unknown) {
    if (hasErrorCode(error, 'notFound')) {
      void returnToSignIn(t('deletion.alreadyDeleted'));
    }
  }

  return (
    <FormScreen
      header={<DetailHeader title={t('deletion.title')} />}
      footer={
        <Button
          variant="secondary"
          label={t('deletion.keepAccount')}
          onPress={() => navigation.pop(2)}
        />
      }
    >
      <View className="gap-2">
        <Text role="heading" variant="title">
          {t('deletion.codeTitle')}
        </Text>
        <Text color="textSecondary">
          {t('auth:code.sentTo', { phone: formatPhoneNumber(route.params.phone) })}
        </Text>
      </View>
      <Notice icon="warning-outline" color="destructive" message={t('deletion.codeWarning')} />
      <CodeForm
        request={route.params}
        purpose="accountDeletion"
        onVerified={() => returnToSignIn(t('deletion.done'))}
        onError={handleMissingAccount}
      />
    </FormScreen>
  );
}
