import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { Section } from '../../../shared/components/Section';
import { EmptyState } from '../../../shared/components/states/EmptyState';
import { QueryView } from '../../../shared/components/states/QueryView';
import type { ScreenProps } from '../../../shared/navigation/types';
import { HighlightCard } from '../components/highlights/HighlightCard';
import { ReplyChart } from '../components/highlights/ReplyChart';
import { HighlightsSkeleton } from '../components/Skeletons';
import { useHighlights, useTopic } from '../hooks/useForumQueries';

export function HighlightsScreen({ route, navigation }: ScreenProps<'Highlights'>) {
  const { t } = useTranslation('forum');
  const { topicId } = route.params;
  const topic = useTopic(topicId).data;
  const query = useHighlights(topicId);
  const showReply = (sequence: number) => navigation.popTo('Topic', { topicId, reply: sequence });

  return (
    <Screen header={<DetailHeader title={t('highlights.title')} subtitle={topic?.title} />}>
      <QueryView query={query} skeleton={<HighlightsSkeleton />}>
        {(highlights) => (
          <ScrollContent onRefresh={query.refetch} className="gap-6">
            {highlights.replyCounts.length > 1 && (
              <ReplyChart highlights={highlights} onSelect={showReply} />
            )}
            {highlights.entries.length === 0 ? (
              <EmptyState
                isCompact
                icon="pulse"
                title={t('highlights.emptyTitle')}
                message={t('highlights.emptyMessage')}
              />
            ) : (
              <Section
                title={t(
                  highlights.entries[0]?.peak ? 'highlights.peaks' : 'highlights.mostUpvoted',
                )}
              >
                {highlights.entries.map((entry, index) => (
                  <HighlightCard
                    key={entry.reply.id}
                    highlights={highlights}
                    entry={entry}
                    number={index + 1}
                    onPress={() => showReply(entry.reply.sequence)}
                  />
                ))}
              </Section>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
