import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../../shared/components/states/Skeleton';

export function ProfileSummarySkeleton() {
  return (
    <SkeletonGroup>
      <View className="items-center gap-3 pb-1 pt-2">
        <Skeleton className="h-24 w-24 rounded-full" />
        <Skeleton className="h-6 w-44 rounded-full" />
        <Skeleton className="h-3.5 w-60 rounded-full" />
      </View>
      <Skeleton className="h-[88px] rounded-card" />
      <View className="flex-row gap-2.5">
        <Skeleton className="h-[62px] flex-1 rounded-card" />
        <Skeleton className="h-[62px] flex-1 rounded-card" />
        <Skeleton className="h-[62px] flex-1 rounded-card" />
      </View>
      <Skeleton className="h-11 rounded-full" />
    </SkeletonGroup>
  );
}
