import { View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../../../shared/components/states/Skeleton';

export function RosterSkeleton() {
  return (
    <SkeletonGroup count={8} className="flex-row flex-wrap justify-between pt-6">
      <View className="w-1/5 items-center gap-2.5 pb-4">
        <Skeleton className="h-[60px] w-[60px] rounded-full" />
        <Skeleton className="h-3 w-11 rounded-full" />
      </View>
    </SkeletonGroup>
  );
}

export function RoomSkeleton() {
  return (
    <View className="gap-4">
      <Skeleton className="h-6 w-2/5 rounded-tag" />
      <Skeleton className="h-7 w-11/12 rounded-full" />
      <RosterSkeleton />
    </View>
  );
}
