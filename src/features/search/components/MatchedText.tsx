import { Text, type TextProps } from '../../../shared/components/Text';
import { splitByMatches } from '../splitByMatches';

interface MatchedTextProps extends TextProps {
  children: string;
  searchText: string;
}

/** Text with the searched words picked out. */
export function MatchedText({ children, searchText, ...props }: MatchedTextProps) {
  return (
    <Text {...props}>
      {splitByMatches(children, searchText).map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} variant={props.variant} color="primary" className="bg-primaryStrong/20">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
