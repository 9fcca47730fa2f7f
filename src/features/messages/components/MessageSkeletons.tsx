import { View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Skeleton, SkeletonGroup } from '../../../shared/components/states/Skeleton';

export function ConversationListSkeleton() {
  return (
    <SkeletonGroup count={6}>
      <Card className="flex-row items-center gap-3">
        <Skeleton className="h-12 w-12 rounded-full" />
        <View className="flex-1 gap-2.5">
          <Skeleton className="h-3.5 w-2/5 rounded-full" />
          <Skeleton className="h-3 w-4/5 rounded-full" />
        </View>
      </Card>
    </SkeletonGroup>
  );
}

export function ThreadSkeleton() {
  return (
    <View className="grow justify-end">
      <SkeletonGroup count={2}>
        <Skeleton className="h-16 w-2/3 rounded-bubble" />
        <Skeleton className="h-11 w-1/2 self-end rounded-bubble" />
        <Skeleton className="h-11 w-2/5 rounded-bubble" />
        <Skeleton className="h-16 w-3/5 self-end rounded-bubble" />
      </SkeletonGroup>
    </View>
  );
}
