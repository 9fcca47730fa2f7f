import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { Section } from '../../../shared/components/Section';
import { useQueuedWrites } from '../../../shared/offline/useQueuedWrites';
import { commentWrite } from '../services/feedWrites';
import { UnsentCommentRow } from './UnsentCommentRow';

/** Shows rejected comments in the feed, since the post that they were written for may be gone. */
export function RejectedComments() {
  const { t } = useTranslation('feed');
  const writes = useQueuedWrites(commentWrite).filter((write) => write.status === 'rejected');

  return writes.map((write) => (
    <Card key={write.id} className="mb-3">
      <Section title={t('comments.unsent')}>
        <UnsentCommentRow write={write} />
      </Section>
    </Card>
  ));
}
