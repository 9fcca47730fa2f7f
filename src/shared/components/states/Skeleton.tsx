import clsx from 'clsx';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { usePulseStyle } from '../../hooks/usePulseStyle';
import { Card } from '../Card';

/** One placeholder shape. `className` gives its size and radius: `h-3 w-2/3 rounded-full`. */
export function Skeleton({ className }: { className: string }) {
  return <View className={clsx('bg-elevatedBackground', className)} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
  /** How many times `children` is repeated. */
  count?: number;
  className?: string;
}

/** Pulses its placeholder shapes and announces that content is loading. */
export function SkeletonGroup({ children, count = 1, className }: SkeletonGroupProps) {
  const { t } = useTranslation();
  const pulseStyle = usePulseStyle(0.55, 900);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulseStyle}>
      <View className={clsx('gap-3', className)}>
        {Array.from({ length: count }, (_, index) => (
          <Fragment key={index}>{children}</Fragment>
        ))}
      </View>
    </Animated.View>
  );
}

/** The placeholder of an author line: an avatar, a name and a time. */
export function AuthorSkeleton() {
  return (
    <View className="flex-row items-center gap-2.5">
      <Skeleton className="h-[38px] w-[38px] rounded-full" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-3.5 w-2/5 rounded-full" />
        <Skeleton className="h-2.5 w-1/4 rounded-full" />
      </View>
    </View>
  );
}

function RowShapes({ leadingClassName }: { leadingClassName: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <Skeleton className={leadingClassName} />
      <View className="flex-1 gap-2.5">
        <Skeleton className="h-3.5 w-2/5 rounded-full" />
        <Skeleton className="h-3 w-3/4 rounded-full" />
      </View>
    </View>
  );
}

export function CardListSkeleton({ count = 5 }: { count?: number }) {
  return (
    <SkeletonGroup count={count}>
      <Card className="gap-3">
        <RowShapes leadingClassName="h-12 w-12 rounded-card" />
        <Skeleton className="h-3 w-5/6 rounded-full" />
      </Card>
    </SkeletonGroup>
  );
}

export function UserListSkeleton({ count = 8 }: { count?: number }) {
  return (
    <SkeletonGroup count={count}>
      <RowShapes leadingClassName="h-11 w-11 rounded-full" />
    </SkeletonGroup>
  );
}
