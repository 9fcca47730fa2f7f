import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ErrorText } from '../../../shared/components/forms/ErrorText';
import { Text } from '../../../shared/components/Text';
import { formatCountdown } from '../../../shared/format/time';
import { useSecondsUntil } from '../../../shared/hooks/useSecondsUntil';
import { colors } from '../../../shared/theme/tokens';
import { getCodeErrorMessage } from '../getCodeErrorMessage';
import { type CodeVerificationOptions, useCodeVerification } from '../hooks/useCodeVerification';
import { CodeCells } from './CodeCells';

/** The six cells of an SMS code, with their errors and the resend timer. */
export function CodeForm(options: CodeVerificationOptions) {
  const { t } = useTranslation(['auth', 'common']);
  const {
    code,
    changeText,
    error,
    isCodeRefused,
    needsNewCode,
    isVerifying,
    retry,
    resend,
    resendAt,
  } = useCodeVerification(options);
  const secondsUntilResend = useSecondsUntil(resendAt);

  return (
    <View className="gap-4">
      <CodeCells
        code={code}
        onChangeText={changeText}
        isRefused={isCodeRefused}
        isDisabled={needsNewCode}
      />
      {error && <ErrorText message={getCodeErrorMessage(error)} />}
      {isVerifying && (
        <View role="status" className="flex-row items-center gap-2">
          <ActivityIndicator aria-hidden size={18} color={colors.primary} />
          <Text variant="meta">{t('code.checking')}</Text>
        </View>
      )}
      {resend.isSuccess && (
        <Text role="status" variant="metaStrong" color="primary">
          {t('code.resent')}
        </Text>
      )}
      <View className="min-h-11 flex-row flex-wrap items-center gap-3">
        {retry && <Button size="small" label={t('common:actions.retry')} onPress={retry} />}
        {secondsUntilResend > 0 ? (
          <Text variant="bodySmall" color="textTertiary">
            {t('code.resendIn', { time: formatCountdown(secondsUntilResend) })}
          </Text>
        ) : (
          <Button
            variant={needsNewCode ? 'primary' : 'secondary'}
            size="small"
            label={t('code.resend')}
            isBusy={resend.isPending}
            isDisabled={isVerifying}
            onPress={() => resend.mutate()}
          />
        )}
      </View>
    </View>
  );
}
