import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Button } from '../../../shared/components/Button';
import { OptionRow } from '../../../shared/components/OptionRow';
import { SwitchRow } from '../../../shared/components/SettingsRow';
import { Sheet } from '../../../shared/components/sheet/Sheet';
import { useCloseSheet } from '../../../shared/components/sheet/sheetContext';
import { type Decision, getRemovalContext, type QueueEntry } from '../decisions';

const lengths: Schema<'SuspensionLength'>[] = ['sevenDays', 'thirtyDays', 'permanent'];

interface SuspensionSheetProps {
  entry: QueueEntry;
  isRemovable: boolean;
  onConfirm: (decision: Decision) => void;
}

export function SuspensionSheet({ entry, isRemovable, onConfirm }: SuspensionSheetProps) {
  const { t } = useTranslation(['moderation', 'common']);
  const closeSheet = useCloseSheet();
  const [suspensionLength, setSuspensionLength] = useState<Schema<'SuspensionLength'>>('sevenDays');
  // A user is often reported for behavior that is not on their profile.
  const [removeContent, setRemoveContent] = useState(isRemovable && entry.targetType !== 'user');

  return (
    <Sheet
      title={t('suspension.title', { name: entry.author.displayName })}
      subtitle={t('suspension.message')}
    >
      <View role="radiogroup" aria-label={t('suspension.lengthLabel')} className="gap-2">
        {lengths.map((length) => (
          <OptionRow
            key={length}
            label={t(`suspension.lengths.${length}`)}
            isSelected={length === suspensionLength}
            onPress={() => setSuspensionLength(length)}
          />
        ))}
      </View>
      {isRemovable && (
        <View className="-mx-1 overflow-hidden rounded-row">
          <SwitchRow
            title={t('removal.option', {
              context: getRemovalContext(entry.targetType),
              noun: t(`targetNouns.${entry.targetType}`),
            })}
            value={removeContent}
            onChange={setRemoveContent}
          />
        </View>
      )}
      <Button
        variant="destructive"
        label={t('suspension.confirm', { duration: t(`suspension.durations.${suspensionLength}`) })}
        className="mt-1"
        onPress={() => {
          closeSheet();
          onConfirm({ suspensionLength, removeContent });
        }}
      />
      <Button variant="text" label={t('common:actions.cancel')} onPress={closeSheet} />
    </Sheet>
  );
}
