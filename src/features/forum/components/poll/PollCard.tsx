import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../shared/components/Button';
import { Card } from '../../../../shared/components/Card';
import { Text } from '../../../../shared/components/Text';
import { useNow } from '../../../../shared/hooks/useNow';
import { useQueuedState } from '../../../../shared/offline/useQueuedWrites';
import { enqueueWrite } from '../../../../shared/offline/writeQueue';
import { applyVote, formatPollStatus, isPollClosed } from '../../polls';
import { voteWrite } from '../../services/forumWrites';
import type { Poll } from '../../types';
import { PollOptionRow } from './PollOptionRow';

/** A single-choice poll votes on the tap; a multiple-choice one collects a selection for Vote. */
export function PollCard({ topicId, poll: storedPoll }: { topicId: string; poll: Poll }) {
  const { t } = useTranslation(['forum', 'common']);
  const now = useNow(10_000);
  const queuedVote = useQueuedState(voteWrite, topicId);
  const poll = queuedVote ? applyVote(storedPoll, queuedVote.optionIds) : storedPoll;
  const [selection, setSelection] = useState<string[]>();

  const isMulti = poll.mode === 'multi';
  const isClosed = isPollClosed(poll, now);
  const hasVoted = poll.ownOptionIds.length > 0;
  const isChoosing = !isClosed && (!hasVoted || selection !== undefined);
  const selectedIds = (isChoosing ? selection : undefined) ?? poll.ownOptionIds;

  function vote(optionIds: string[]) {
    enqueueWrite(voteWrite, { topicId, optionIds });
    setSelection(undefined);
  }

  function toggleOption(optionId: string) {
    const otherIds = selectedIds.filter((id) => id !== optionId);
    setSelection(selectedIds.includes(optionId) ? otherIds : [...otherIds, optionId]);
  }

  return (
    <Card isPadded={false} className="gap-2 px-4 pb-1.5 pt-4">
      {isChoosing && (
        <Text variant="sectionLabel">{t(isMulti ? 'poll.chooseMany' : 'poll.chooseOne')}</Text>
      )}
      <View role={isMulti ? 'group' : 'radiogroup'} aria-label={t('poll.label')} className="gap-2">
        {poll.options.map((option) => (
          <PollOptionRow
            key={option.id}
            poll={poll}
            option={option}
            isSelected={selectedIds.includes(option.id)}
            isClosed={isClosed}
            isDisabled={!isChoosing}
            onPress={() => (isMulti ? toggleOption(option.id) : vote([option.id]))}
          />
        ))}
      </View>
      {isMulti && isChoosing && (
        <Button
          size="small"
          label={t('poll.vote')}
          isDisabled={selectedIds.length === 0}
          onPress={() => vote(selectedIds)}
          className="mt-1"
        />
      )}
      <View className="-mt-1 min-h-10 flex-row items-center">
        <Text variant="meta" className="flex-1">
          {formatPollStatus(poll, now)}
        </Text>
        {hasVoted && !isClosed && (
          <Button
            variant="text"
            size="small"
            label={t(isChoosing ? 'common:actions.cancel' : 'poll.changeVote')}
            onPress={() => setSelection(isChoosing ? undefined : poll.ownOptionIds)}
            className="-mr-4"
          />
        )}
      </View>
    </Card>
  );
}
