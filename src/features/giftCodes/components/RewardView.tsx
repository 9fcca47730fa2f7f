import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { Schema } from '../../../shared/api/schema';
import { Button } from '../../../shared/components/Button';
import { Glow } from '../../../shared/components/Glow';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { FormScreen } from '../../../shared/components/layout/FormScreen';
import { Text } from '../../../shared/components/Text';
import { formatNumber } from '../../../shared/format/numbers';
import { Medal } from '../../ranks/components/Medal';
import { TrophyMedal } from '../../ranks/components/TrophyMedal';

const medalSize = 124;

interface RewardViewProps {
  reward: Schema<'GiftReward'>;
  onEnterAnother: () => void;
}

export function RewardView({ reward: { trophy, points = 0 }, onEnterAnother }: RewardViewProps) {
  const { t } = useTranslation('giftCodes');
  const navigation = useNavigation();

  return (
    <FormScreen
      header={<DetailHeader title={t('title')} />}
      footer={
        <>
          <Button
            label={t(trophy ? 'reward.seeTrophies' : 'reward.seeRank')}
            onPress={() => navigation.navigate(trophy ? 'Trophies' : 'Ranks')}
          />
          <Button variant="text" label={t('reward.another')} onPress={onEnterAnother} />
        </>
      }
    >
      <View accessible role="alert" className="grow items-center justify-center gap-2">
        <View className="h-56 items-center justify-center">
          <Glow size={250} color="rewardAccent" opacity={0.26} />
          <Animated.View entering={ZoomIn.springify()}>
            {trophy ? (
              <TrophyMedal trophy={trophy} size={medalSize} />
            ) : (
              <Medal icon="sparkles" size={medalSize} />
            )}
          </Animated.View>
        </View>
        <Text variant="sectionLabel" color="rewardAccent">
          {t('reward.label')}
        </Text>
        <Text variant="display" className="text-center">
          {trophy?.name ?? t('reward.points', { count: points, points: formatNumber(points) })}
        </Text>
        <Text color="textSecondary" className="max-w-[280px] text-center">
          {trophy?.description ?? t('reward.pointsMessage')}
        </Text>
      </View>
    </FormScreen>
  );
}
