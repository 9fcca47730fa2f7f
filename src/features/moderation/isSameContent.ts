import type { Schema } from '../../shared/api/schema';

type Content = Schema<'ReportedContent'>;

export function isSameContent(first: Content, second: Content): boolean {
  return (
    first.title === second.title &&
    first.text === second.text &&
    first.images.length === second.images.length &&
    first.images.every((image, index) => image.id === second.images[index]?.id)
  );
}
