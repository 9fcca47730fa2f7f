import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionProps {
  title: string;
  children: ReactNode;
  className?: string;
}

/** Content under a small capitalized label. */
export function Section({ title, children, className }: SectionProps) {
  return (
    <View className={clsx('gap-2.5', className)}>
      <Text role="heading" variant="sectionLabel">
        {title}
      </Text>
      {children}
    </View>
  );
}
