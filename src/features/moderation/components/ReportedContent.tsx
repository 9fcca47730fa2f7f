import clsx from 'clsx';
import { View } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { Text } from '../../../shared/components/Text';
import { PhotoGrid } from '../../../shared/media/PhotoGrid';

interface ReportedContentProps {
  content: Schema<'ReportedContent'>;
  /** Marks the version that the decision is about. */
  isHighlighted?: boolean;
}

/** Content in full. Its links stay plain text, so that a moderator cannot open one by accident. */
export function ReportedContent({ content, isHighlighted = false }: ReportedContentProps) {
  return (
    <View
      className={clsx(
        'gap-2 rounded-row bg-background p-3',
        isHighlighted && 'border border-destructive/40',
      )}
    >
      {content.title ? <Text variant="rowTitle">{content.title}</Text> : null}
      {content.text ? <Text>{content.text}</Text> : null}
      <PhotoGrid photos={content.images} />
    </View>
  );
}
