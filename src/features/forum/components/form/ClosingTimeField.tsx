import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../../shared/components/Card';
import { DateTimeField } from '../../../../shared/components/forms/DateTimeField';
import { SwitchRow } from '../../../../shared/components/SettingsRow';
import { useNow } from '../../../../shared/hooks/useNow';
import type { TopicValues } from '../../topicForm';

export function ClosingTimeField({ control }: { control: Control<TopicValues> }) {
  const { t } = useTranslation('forum');
  const now = useNow(60_000);
  const {
    field: { value: closesAt, onChange },
    fieldState,
  } = useController({ control, name: 'poll.closesAt' });

  return (
    <View className="mt-1 gap-4">
      <Card isPadded={false}>
        <SwitchRow
          icon="time-outline"
          title={t('form.hasClosingTime')}
          value={closesAt !== null}
          onChange={(isOn) => onChange(isOn ? startOfHour(addDays(now, 1)).toISOString() : null)}
        />
      </Card>
      {closesAt !== null && (
        <DateTimeField
          label={t('form.closingTime')}
          value={new Date(closesAt)}
          minimumDate={new Date(now)}
          onChange={(date) => onChange(date.toISOString())}
          error={fieldState.error?.message}
        />
      )}
    </View>
  );
}
