import clsx from 'clsx';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../../../shared/components/IconTile';
import { PressableScale } from '../../../../shared/components/PressableScale';
import { Section } from '../../../../shared/components/Section';
import { Text } from '../../../../shared/components/Text';
import type { CreateRoomValues } from '../../createRoomForm';

const modes = [
  { name: 'now', isScheduled: false, icon: 'radio-outline' },
  { name: 'later', isScheduled: true, icon: 'calendar-outline' },
] as const;

export function StartModeField({ control }: { control: Control<CreateRoomValues> }) {
  const { t } = useTranslation('rooms');
  const { field } = useController({ control, name: 'isScheduled' });

  return (
    <Section title={t('create.when')}>
      <View role="radiogroup" aria-label={t('create.when')} className="flex-row gap-3">
        {modes.map(({ name, isScheduled, icon }) => (
          <PressableScale
            key={name}
            role="radio"
            aria-label={t(`create.${name}`)}
            aria-checked={field.value === isScheduled}
            onPress={() => field.onChange(isScheduled)}
            className={clsx(
              'flex-1 rounded-card border-[1.5px] p-3',
              field.value === isScheduled
                ? 'border-primaryStrong bg-primaryStrong/20'
                : 'border-transparent bg-cardBackground',
            )}
          >
            <IconTile icon={icon} size={36} />
            <Text variant="rowTitle" className="mt-2.5">
              {t(`create.${name}`)}
            </Text>
            <Text variant="meta" color="textSecondary">
              {t(`create.${name}Description`)}
            </Text>
          </PressableScale>
        ))}
      </View>
    </Section>
  );
}
