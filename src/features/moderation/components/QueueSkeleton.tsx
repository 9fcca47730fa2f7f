import { View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Skeleton, SkeletonGroup } from '../../../shared/components/states/Skeleton';

export function QueueSkeleton() {
  return (
    <SkeletonGroup count={3}>
      <Card className="gap-3">
        <Skeleton className="h-6 w-24 rounded-tag" />
        <View className="flex-row items-center gap-2.5">
          <Skeleton className="h-10 w-10 rounded-full" />
          <Skeleton className="h-3.5 w-2/5 rounded-full" />
        </View>
        <Skeleton className="h-14 rounded-row" />
        <View className="flex-row gap-2">
          <Skeleton className="h-10 flex-1 rounded-full" />
          <Skeleton className="h-10 flex-1 rounded-full" />
          <Skeleton className="h-10 flex-1 rounded-full" />
        </View>
      </Card>
    </SkeletonGroup>
  );
}
