import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ErrorText } from '../../../shared/components/forms/ErrorText';
import { TextField } from '../../../shared/components/forms/TextField';
import { Icon } from '../../../shared/components/Icon';
import { PressableScale } from '../../../shared/components/PressableScale';
import { showSheet } from '../../../shared/components/sheet/sheetStore';
import { Text } from '../../../shared/components/Text';
import { getCountry, getDeviceCountryCode } from '../countries';
import { getCodeErrorMessage } from '../getCodeErrorMessage';
import { useRequestCode } from '../hooks/useRequestCode';
import { detectCountry, getPhoneProblem, parsePhoneNumber } from '../phoneNumber';
import type { CodeRequest } from '../services/authApi';
import { CountrySheet } from './CountrySheet';

export function PhoneForm({ onCodeSent }: { onCodeSent: (request: CodeRequest) => void }) {
  const { t } = useTranslation('auth');
  const [countryCode, setCountryCode] = useState(getDeviceCountryCode);
  const [input, setInput] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const codeRequest = useRequestCode('signIn');
  const country = getCountry(countryCode);

  function changeInput(text: string) {
    setInput(text);
    setCountryCode(detectCountry(text) ?? countryCode);
    setErrorMessage(undefined);
  }

  function selectCountry() {
    setErrorMessage(undefined);
    showSheet(<CountrySheet selectedCode={countryCode} onSelect={setCountryCode} />);
  }

  function submit() {
    const phone = parsePhoneNumber(input, countryCode);
    setErrorMessage(phone ? undefined : t(`phone.problems.${getPhoneProblem(input, countryCode)}`));
    if (phone && !codeRequest.isPending) {
      codeRequest.mutate(phone, {
        onSuccess: (request) => onCodeSent(request),
        onError: (error) => setErrorMessage(getCodeErrorMessage(error)),
      });
    }
  }

  return (
    <View className="gap-4">
      <View className="flex-row gap-2.5">
        <PressableScale
          aria-label={t('phone.country', { name: country.name, callingCode: country.callingCode })}
          onPress={selectCountry}
          className="flex-row items-center gap-1.5 rounded-card bg-cardBackground pl-4 pr-3.5"
        >
          <Text style={{ fontSize: 16 }}>{`${country.code} ${country.callingCode}`}</Text>
          <Icon name="chevron-down" size={16} />
        </PressableScale>
        <TextField
          isLabelHidden
          label={t('phone.label')}
          placeholder={t('phone.label')}
          autoComplete="tel"
          inputMode="tel"
          value={input}
          isInvalid={errorMessage !== undefined}
          onChangeText={changeInput}
          onSubmitEditing={submit}
          className="flex-1"
        />
      </View>
      <ErrorText message={errorMessage} className="-my-1" />
      <Button label={t('phone.submit')} isBusy={codeRequest.isPending} onPress={submit} />
    </View>
  );
}
