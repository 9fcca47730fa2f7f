import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useScrollPaddingBottom } from '../../../shared/components/layout/bottomInset';
import { layout } from '../../../shared/theme/tokens';

interface UserIdListProps {
  userIds: string[];
  renderRow: (userId: string) => ReactElement;
  empty: ReactElement;
}

/** A virtualized list of participants, for a tall sheet. */
export function UserIdList({ userIds, renderRow, empty }: UserIdListProps) {
  const paddingBottom = useScrollPaddingBottom();
  return (
    <FlashList
      data={userIds}
      keyExtractor={(userId) => userId}
      renderItem={({ item }) => renderRow(item)}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: layout.gutter, paddingBottom }}
    />
  );
}
