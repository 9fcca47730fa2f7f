import { type Control, useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fieldLimits } from '../../../../shared/api/fieldLimits';
import { Button } from '../../../../shared/components/Button';
import { FormTextField } from '../../../../shared/components/forms/FormTextField';
import { IconButton } from '../../../../shared/components/IconButton';
import { Section } from '../../../../shared/components/Section';
import { SegmentedControl } from '../../../../shared/components/SegmentedControl';
import type { TopicValues } from '../../topicForm';
import { ClosingTimeField } from './ClosingTimeField';

interface PollFieldsProps {
  control: Control<TopicValues>;
  onRemove: () => void;
}

export function PollFields({ control, onRemove }: PollFieldsProps) {
  const { t } = useTranslation('forum');
  const { value: mode, onChange: setMode } = useController({ control, name: 'poll.mode' }).field;
  const { fields, append, remove } = useFieldArray({ control, name: 'poll.options' });

  return (
    <Section title={t('poll.label')}>
      <SegmentedControl
        label={t('form.mode')}
        options={[
          { value: 'single', label: t('form.single') },
          { value: 'multi', label: t('form.multi') },
        ]}
        value={mode}
        onChange={setMode}
      />
      {fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`poll.options.${index}.text`}
          isLabelHidden
          label={t('form.option', { number: index + 1 })}
          placeholder={t('form.option', { number: index + 1 })}
          trailing={
            fields.length > fieldLimits.pollOptions.min && (
              <IconButton
                variant="plain"
                icon="close"
                iconSize={20}
                color="textTertiary"
                label={t('form.removeOption', { number: index + 1 })}
                onPress={() => remove(index)}
                className="-mr-2.5"
              />
            )
          }
        />
      ))}
      <View className="flex-row flex-wrap justify-between gap-2">
        <Button
          variant="secondary"
          size="small"
          icon="add"
          label={t('form.addOption')}
          isDisabled={fields.length >= fieldLimits.pollOptions.max}
          onPress={() => append({ text: '' })}
        />
        <Button
          variant="destructive"
          size="small"
          label={t('form.removePoll')}
          onPress={onRemove}
        />
      </View>
      <ClosingTimeField control={control} />
    </Section>
  );
}
