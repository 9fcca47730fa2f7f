import { Card } from '../../../shared/components/Card';
import {
  AuthorSkeleton,
  Skeleton,
  SkeletonGroup,
} from '../../../shared/components/states/Skeleton';

export function PhotoPostSkeleton({ count }: { count: number }) {
  return (
    <SkeletonGroup count={count}>
      <Card className="gap-3">
        <AuthorSkeleton />
        <Skeleton className="h-52 rounded-card" />
        <Skeleton className="h-3 w-5/6 rounded-full" />
        <Skeleton className="h-3 w-1/3 rounded-full" />
      </Card>
    </SkeletonGroup>
  );
}
