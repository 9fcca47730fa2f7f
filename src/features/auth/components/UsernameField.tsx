import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { fieldLimits } from '../../../shared/api/fieldLimits';
import { FormTextField } from '../../../shared/components/forms/FormTextField';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { colors } from '../../../shared/theme/tokens';
import { useUsernameAvailability } from '../hooks/useUsernameAvailability';

interface UsernameFieldProps {
  control: Control<{ username: string; displayName: string }>;
  onSubmit: () => void;
}

/** The username input, which shows availability while the user types. */
export function UsernameField({ control, onSubmit }: UsernameFieldProps) {
  const { t } = useTranslation('auth');
  const { username, status } = useUsernameAvailability(useWatch({ control, name: 'username' }));

  return (
    <FormTextField
      control={control}
      name="username"
      label={t('setup.username')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
      error={status === 'taken' ? t('errors.usernameTaken') : undefined}
      hint={
        status === 'available'
          ? t('setup.usernameAvailable', { username })
          : t('setup.usernameHint', fieldLimits.username)
      }
      leading={
        <Text aria-hidden color="textTertiary" className="-mr-1">
          @
        </Text>
      }
      trailing={
        <>
          {status === 'checking' && (
            <ActivityIndicator aria-label={t('setup.usernameChecking')} color={colors.primary} />
          )}
          {status === 'available' && <Icon name="checkmark-circle" color="primary" />}
        </>
      }
    />
  );
}
