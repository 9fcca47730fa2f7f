import type { Schema } from '../../shared/api/schema';

export type Category = Schema<'Category'>;
export type Topic = Schema<'Topic'>;
export type TopicSummary = Schema<'TopicSummary'>;
export type Reply = Schema<'Reply'>;
export type Poll = Schema<'Poll'>;
export type TopicHighlights = Schema<'TopicHighlights'>;

/** A post that is being quoted. Only its id is sent: the server renders the block from the source. */
export interface QuoteDraft {
  /** Absent for the opening post. */
  replyId?: string;
  source: Schema<'QuoteSource'>;
}
