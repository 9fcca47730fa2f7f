import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserRow } from '../../../../shared/components/users/UserRow';
import type { Room } from '../../types';

export function HostRow({ room, trailing }: { room: Room; trailing?: ReactNode }) {
  const { t } = useTranslation('rooms');
  return (
    <UserRow
      user={{ ...room.host, rankTier: undefined }}
      subtitle={t('card.reminders', { count: room.reminderCount })}
      trailing={trailing}
    />
  );
}
