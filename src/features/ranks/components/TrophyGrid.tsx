import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Card } from '../../../shared/components/Card';
import { Glow } from '../../../shared/components/Glow';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { formatDay } from '../../../shared/format/time';
import { TrophyMedal } from './TrophyMedal';

function TrophyCard({ trophy }: { trophy: Schema<'Trophy'> }) {
  const { name, description, awardedAt } = trophy;
  return (
    <Card isPadded={false} className="grow items-center gap-0.5 px-2.5 py-4">
      <View className="mb-2 items-center justify-center">
        {awardedAt && <Glow size={130} color="rewardAccent" opacity={0.16} />}
        <TrophyMedal trophy={trophy} size={56} />
      </View>
      <Text
        variant="rowTitle"
        color={awardedAt ? 'textPrimary' : 'textSecondary'}
        className="text-center"
      >
        {name}
      </Text>
      <Text variant="meta" className="grow text-center">
        {description}
      </Text>
      {awardedAt && (
        <Text variant="captionStrong" color="rewardAccent" className="mt-1.5">
          {formatDay(awardedAt)}
        </Text>
      )}
    </Card>
  );
}

/** A titled section of trophies in two columns. Renders nothing without trophies. */
export function TrophyGrid({ title, trophies }: { title: string; trophies: Schema<'Trophy'>[] }) {
  if (trophies.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <View className="-m-[5px] flex-row flex-wrap">
        {trophies.map((trophy) => (
          <View key={trophy.code} accessible className="w-1/2 p-[5px]">
            <TrophyCard trophy={trophy} />
          </View>
        ))}
      </View>
    </Section>
  );
}
