import { View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import {
  AuthorSkeleton,
  Skeleton,
  SkeletonGroup,
} from '../../../shared/components/states/Skeleton';

function PostShapes() {
  return (
    <>
      <AuthorSkeleton />
      <Skeleton className="h-3 w-full rounded-full" />
      <Skeleton className="h-3 w-2/3 rounded-full" />
    </>
  );
}

function ReplyShapes() {
  return (
    <Card className="gap-3">
      <PostShapes />
    </Card>
  );
}

export function TopicListSkeleton() {
  return (
    <SkeletonGroup count={6}>
      <Card className="gap-4">
        <Skeleton className="h-4 w-4/5 rounded-full" />
        <View className="flex-row items-center gap-2.5">
          <Skeleton className="h-6 w-6 rounded-full" />
          <Skeleton className="h-3 w-1/2 rounded-full" />
        </View>
      </Card>
    </SkeletonGroup>
  );
}

export function ReplyListSkeleton() {
  return (
    <SkeletonGroup count={3}>
      <ReplyShapes />
    </SkeletonGroup>
  );
}

export function TopicSkeleton() {
  return (
    <SkeletonGroup>
      <View className="mb-5 gap-3">
        <Skeleton className="h-6 w-11/12 rounded-full" />
        <Skeleton className="mb-1 h-6 w-1/2 rounded-full" />
        <PostShapes />
      </View>
      <ReplyShapes />
      <ReplyShapes />
      <ReplyShapes />
    </SkeletonGroup>
  );
}

export function HighlightsSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton className="mb-5 h-56 rounded-card" />
      <ReplyShapes />
      <ReplyShapes />
    </SkeletonGroup>
  );
}
