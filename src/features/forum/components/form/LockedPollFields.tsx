import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../shared/components/Card';
import { Notice } from '../../../../shared/components/Notice';
import { Section } from '../../../../shared/components/Section';
import { Text } from '../../../../shared/components/Text';
import { useNow } from '../../../../shared/hooks/useNow';
import { isPollClosed } from '../../polls';
import type { TopicValues } from '../../topicForm';
import type { Poll } from '../../types';
import { ClosingTimeField } from './ClosingTimeField';

/** A poll that has votes. Only its closing time can change, and only while it is open. */
export function LockedPollFields({ control, poll }: { control: Control<TopicValues>; poll: Poll }) {
  const { t } = useTranslation('forum');
  const isClosed = isPollClosed(poll, useNow(10_000));

  return (
    <Section title={t('poll.label')}>
      <Notice
        icon="lock-closed"
        color="primary"
        message={t(isClosed ? 'form.lockedAndClosed' : 'form.locked')}
      />
      <Card className="gap-2.5">
        {poll.options.map(({ id, text }) => (
          <Text key={id} color="textSecondary">
            {text}
          </Text>
        ))}
      </Card>
      {!isClosed && <ClosingTimeField control={control} />}
    </Section>
  );
}
