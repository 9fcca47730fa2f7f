import { Text } from '../../../shared/components/Text';

/** A decorative emoji of a fixed size. */
export function Emoji({ character, size }: { character: string; size: number }) {
  return (
    <Text aria-hidden allowFontScaling={false} style={{ fontSize: size, lineHeight: size * 1.3 }}>
      {character}
    </Text>
  );
}
