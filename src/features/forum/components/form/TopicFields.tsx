import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fieldLimits } from '../../../../shared/api/fieldLimits';
import { Card } from '../../../../shared/components/Card';
import { ErrorText } from '../../../../shared/components/forms/ErrorText';
import { FormTextField } from '../../../../shared/components/forms/FormTextField';
import { Section } from '../../../../shared/components/Section';
import { SettingsRow } from '../../../../shared/components/SettingsRow';
import { AttachmentStrip } from '../../../../shared/media/AttachmentStrip';
import type { TopicValues } from '../../topicForm';
import type { Poll } from '../../types';
import { LockedPollFields } from './LockedPollFields';
import { PollFields } from './PollFields';

interface TopicFieldsProps {
  control: Control<TopicValues>;
  /** The poll of the topic that is being edited. */
  storedPoll?: Poll;
}

function PollSection({ control, storedPoll }: TopicFieldsProps) {
  const { t } = useTranslation('forum');
  const { value: hasPoll, onChange: setHasPoll } = useController({
    control,
    name: 'hasPoll',
  }).field;

  if (storedPoll && storedPoll.voterCount > 0) {
    return <LockedPollFields control={control} poll={storedPoll} />;
  }
  if (hasPoll) {
    return <PollFields control={control} onRemove={() => setHasPoll(false)} />;
  }
  return (
    <Card isPadded={false}>
      <SettingsRow
        icon="stats-chart"
        title={t('form.addPoll')}
        subtitle={t('form.addPollHint')}
        onPress={() => setHasPoll(true)}
      />
    </Card>
  );
}

export function TopicFields({ control, storedPoll }: TopicFieldsProps) {
  const { t } = useTranslation('forum');
  const {
    field: { value: photos, onChange: setPhotos },
    fieldState: photosState,
  } = useController({ control, name: 'photos' });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        multiline
        minHeight={51}
        submitBehavior="blurAndSubmit"
        label={t('form.titleLabel')}
        placeholder={t('form.titlePlaceholder')}
        maxLength={fieldLimits.topicTitle.max}
      />
      <FormTextField
        control={control}
        name="body"
        multiline
        minHeight={150}
        label={t('form.bodyLabel')}
        placeholder={t('form.bodyPlaceholder')}
        maxLength={fieldLimits.topicBody.max}
      />
      <Section title={t('form.photos')}>
        <AttachmentStrip
          photos={photos}
          maxCount={fieldLimits.topicImages.max}
          onChange={setPhotos}
        />
        <ErrorText message={photosState.error?.message} />
      </Section>
      <PollSection control={control} storedPoll={storedPoll} />
    </>
  );
}
