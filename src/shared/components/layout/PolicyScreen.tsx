import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/tokens';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { DetailHeader } from './DetailHeader';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface PolicyScreenProps {
  title: string;
  headline: string;
  introduction: string;
  clauses: { icon: IconName; color: ColorName; title: string; body: string }[];
  /** Content after the last clause. */
  children: ReactNode;
}

/** A document to read, such as the community rules, with one card per clause. */
export function PolicyScreen({
  title,
  headline,
  introduction,
  clauses,
  children,
}: PolicyScreenProps) {
  return (
    <Screen header={<DetailHeader title={title} />}>
      <ScrollContent className="gap-3">
        <Text role="heading" variant="title">
          {headline}
        </Text>
        <Text color="textSecondary" className="mb-2">
          {introduction}
        </Text>
        {clauses.map((clause) => (
          <Card key={clause.title} className="gap-2.5">
            <View className="flex-row items-center gap-3">
              <IconTile icon={clause.icon} color={clause.color} size={36} />
              <Text role="heading" variant="rowTitle" className="flex-1">
                {clause.title}
              </Text>
            </View>
            <Text variant="bodySmall" color="textSecondary">
              {clause.body}
            </Text>
          </Card>
        ))}
        {children}
      </ScrollContent>
    </Screen>
  );
}
