import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { fieldLimits } from '../../../shared/api/fieldLimits';
import type { Schema } from '../../../shared/api/schema';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { createTextSchema } from '../../../shared/components/forms/createTextSchema';
import { FormTextField } from '../../../shared/components/forms/FormTextField';
import { Glow } from '../../../shared/components/Glow';
import { Gradient } from '../../../shared/components/Gradient';
import { Icon } from '../../../shared/components/Icon';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { FormScreen } from '../../../shared/components/layout/FormScreen';
import { Text } from '../../../shared/components/Text';
import { gradients } from '../../../shared/theme/tokens';
import { Medal } from '../../ranks/components/Medal';
import { getRedemptionErrorMessage } from '../getRedemptionErrorMessage';
import { useRedemption } from '../hooks/useRedemption';

const formSchema = z.object({ code: createTextSchema(fieldLimits.giftCode) });

export function GiftCodeForm({ onReward }: { onReward: (reward: Schema<'GiftReward'>) => void }) {
  const { t } = useTranslation('giftCodes');
  const redemption = useRedemption();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });

  function submit() {
    void handleSubmit(({ code }) =>
      redemption.mutate(code, {
        onSuccess: onReward,
        onError: (error) => setError('code', { message: getRedemptionErrorMessage(error) }),
      }),
    )();
  }

  return (
    <FormScreen
      header={<DetailHeader title={t('title')} />}
      footer={<Button label={t('submit')} isBusy={redemption.isPending} onPress={submit} />}
    >
      <Card isPadded={false} className="items-center gap-2 px-6 py-7">
        <Gradient colors={gradients.liveCard} />
        <View className="mb-2 items-center justify-center">
          <Glow size={190} color="rewardAccent" opacity={0.22} />
          <Medal icon="gift" size={76} />
        </View>
        <Text role="heading" variant="title">
          {t('headline')}
        </Text>
        <Text color="textSecondary" className="text-center">
          {t('introduction')}
        </Text>
      </Card>
      <FormTextField
        control={control}
        name="code"
        label={t('field')}
        placeholder={t('placeholder')}
        hint={t('hint')}
        leading={<Icon name="ticket-outline" color="textTertiary" />}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
