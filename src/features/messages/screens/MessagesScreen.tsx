import { useTranslation } from 'react-i18next';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { TabHeader } from '../../../shared/components/layout/TabHeader';
import { EmptyState } from '../../../shared/components/states/EmptyState';

export function MessagesScreen() {
  const { t } = useTranslation('messages');
  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <ScrollContent>
        <EmptyState
          icon="chatbubbles-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      </ScrollContent>
    </Screen>
  );
}
