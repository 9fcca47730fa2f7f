import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { PointHistory } from '../components/PointHistory';
import { TierOverview } from '../components/TierOverview';

const tabs = ['tiers', 'history'] as const;

export function RanksScreen() {
  const { t } = useTranslation('ranks');
  const [tab, setTab] = useState<(typeof tabs)[number]>('tiers');

  return (
    <Screen header={<DetailHeader title={t('title')} />}>
      <SegmentedControl
        label={t('tabs.label')}
        options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
        className="mx-gutter mb-3"
      />
      {tab === 'tiers' ? <TierOverview /> : <PointHistory />}
    </Screen>
  );
}
