import { View } from 'react-native';
import { Card } from '../../../../shared/components/Card';
import { Skeleton, SkeletonGroup } from '../../../../shared/components/states/Skeleton';

export function RoomListSkeleton() {
  return (
    <SkeletonGroup count={4}>
      <Card className="gap-3.5">
        <View className="flex-row justify-between">
          <Skeleton className="h-6 w-20 rounded-tag" />
          <Skeleton className="h-6 w-14 rounded-tag" />
        </View>
        <Skeleton className="h-5 w-4/5 rounded-full" />
        <View className="flex-row items-center justify-between">
          <Skeleton className="h-9 w-24 rounded-full" />
          <Skeleton className="h-10 w-[72px] rounded-full" />
        </View>
      </Card>
    </SkeletonGroup>
  );
}
