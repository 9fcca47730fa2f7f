import { Trans, useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScrollPaddingBottom } from '../../../shared/components/layout/bottomInset';
import { Logo } from '../../../shared/components/Logo';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useSessionStore } from '../../../shared/session/sessionStore';
import { PhoneForm } from '../components/PhoneForm';
import { StadiumBackground } from '../components/StadiumBackground';

/** The space below the focused field that stays above the keyboard: its error and its button. */
const submitAreaHeight = 130;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { top } = useSafeAreaInsets();
  const paddingBottom = useScrollPaddingBottom();
  const wasRevoked = useSessionStore((state) => state.wasRevoked);

  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={submitAreaHeight}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    >
      <View className="grow" style={{ minHeight: top + 48 }}>
        <StadiumBackground />
      </View>
      <View className="px-gutter">
        <View className="flex-row items-center gap-2.5">
          <Logo size={32} />
          <Text variant="title" color="primary">
            {t('common:appName')}
          </Text>
        </View>
        <Text role="heading" variant="display" className="mt-4" maxFontSizeMultiplier={1.2}>
          {t('phone.headline')}
        </Text>
        <Text color="textSecondary" className="mb-6 mt-3">
          {t('phone.introduction')}
        </Text>
        {wasRevoked && (
          <Notice icon="log-out-outline" message={t('phone.revoked')} className="-mt-2 mb-4" />
        )}
        <PhoneForm onCodeSent={(request) => navigation.navigate('VerifyCode', request)} />
        <Pressable
          role="link"
          hitSlop={{ bottom: 10 }}
          onPress={() => navigation.navigate('CommunityRules')}
          className="pt-4 active:opacity-70"
        >
          <Text variant="meta" className="text-center">
            <Trans
              t={t}
              i18nKey="phone.consent"
              components={{
                rules: <Text variant="meta" color="textSecondary" className="underline" />,
              }}
            />
          </Text>
        </Pressable>
        <Text variant="meta" className="text-center">
          {t('phone.independence')}
        </Text>
        <Pressable
          role="link"
          hitSlop={12}
          onPress={() => navigation.navigate('Privacy')}
          className="self-center pt-1 active:opacity-70"
        >
          <Text variant="meta" color="textSecondary" className="underline">
            {t('phone.privacy')}
          </Text>
        </Pressable>
      </View>
    </KeyboardAwareScrollView>
  );
}
