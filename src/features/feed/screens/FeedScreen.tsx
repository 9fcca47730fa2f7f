import { useTranslation } from 'react-i18next';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { TabHeader } from '../../../shared/components/layout/TabHeader';
import { EmptyState } from '../../../shared/components/states/EmptyState';

export function FeedScreen() {
  const { t } = useTranslation('feed');
  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <ScrollContent>
        <EmptyState icon="football-outline" title={t('empty.title')} message={t('empty.message')} />
      </ScrollContent>
    </Screen>
  );
}
