import { useState } from 'react';
import type { Schema } from '../../../shared/api/schema';
import { GiftCodeForm } from '../components/GiftCodeForm';
import { RewardView } from '../components/RewardView';

export function GiftCodeScreen() {
  const [reward, setReward] = useState<Schema<'GiftReward'>>();
  return reward ? (
    <RewardView reward={reward} onEnterAnother={() => setReward(undefined)} />
  ) : (
    <GiftCodeForm onReward={setReward} />
  );
}
