import { View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Skeleton, SkeletonGroup } from '../../../shared/components/states/Skeleton';

export function PhotoPostSkeleton({ count }: { count: number }) {
  return (
    <SkeletonGroup count={count}>
      <Card className="gap-3">
        <View className="flex-row items-center gap-2.5">
          <Skeleton className="h-[38px] w-[38px] rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-2/5 rounded-full" />
            <Skeleton className="h-2.5 w-1/4 rounded-full" />
          </View>
        </View>
        <Skeleton className="h-52 rounded-card" />
        <Skeleton className="h-3 w-5/6 rounded-full" />
        <Skeleton className="h-3 w-1/3 rounded-full" />
      </Card>
    </SkeletonGroup>
  );
}
