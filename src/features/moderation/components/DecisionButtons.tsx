import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { confirmAction } from '../../../shared/components/sheet/confirmAction';
import { showSheet } from '../../../shared/components/sheet/sheetStore';
import { getDisplayName } from '../../../shared/format/users';
import { getRemovalContext, type QueueEntry } from '../decisions';
import { useDecision } from '../hooks/useDecision';
import { SuspensionSheet } from './SuspensionSheet';

interface DecisionButtonsProps {
  entry: QueueEntry;
  size: 'large' | 'small';
  /** False if the content is known to be deleted. */
  isRemovable?: boolean;
  onClosed?: () => void;
}

export function DecisionButtons({
  entry,
  size,
  isRemovable = true,
  onClosed,
}: DecisionButtonsProps) {
  const { t } = useTranslation('moderation');
  const { submitDecision, pendingType } = useDecision(entry, onClosed);
  const { targetType, author } = entry;
  const wording = { noun: t(`targetNouns.${targetType}`), name: getDisplayName(author) };

  async function confirmRemoval() {
    const context = getRemovalContext(targetType);
    const isConfirmed = await confirmAction({
      title: t('removal.title', { ...wording, context }),
      message: t('removal.message', {
        ...wording,
        context: targetType === 'room' ? targetType : context,
      }),
      confirmLabel: t('removal.confirm', { ...wording, context }),
      isDestructive: true,
    });
    if (isConfirmed) {
      submitDecision({ removeContent: true });
    }
  }

  function showSuspensionSheet() {
    showSheet(
      <SuspensionSheet entry={entry} isRemovable={isRemovable} onConfirm={submitDecision} />,
    );
  }

  const buttons = [
    { type: 'dismiss', isAllowed: true, onPress: () => submitDecision({ removeContent: false }) },
    { type: 'remove', isAllowed: isRemovable, onPress: () => void confirmRemoval() },
    { type: 'suspend', isAllowed: !author.isDeleted, onPress: showSuspensionSheet },
  ] as const;
  const busyType = pendingType === 'removeAndSuspend' ? 'suspend' : pendingType;

  return (
    <View className="flex-row flex-wrap gap-2">
      {buttons.map(({ type, isAllowed, onPress }) => {
        const action = t(`decisions.${type}`);
        return (
          <Button
            key={type}
            variant={type === 'dismiss' ? 'secondary' : 'destructive'}
            size="small"
            label={action}
            accessibilityLabel={t('decisions.buttonLabel', { ...wording, action })}
            isBusy={type === busyType}
            isDisabled={!isAllowed || (busyType !== undefined && type !== busyType)}
            onPress={onPress}
            className={size === 'large' ? 'h-[54px] grow' : 'grow'}
          />
        );
      })}
    </View>
  );
}
