import type { Schema } from '../../../shared/api/schema';
import type { IconName } from '../../../shared/components/Icon';
import { Medal } from './Medal';

const iconsByCode: Record<string, IconName> = {
  firstTopic: 'football',
  firstReply: 'chatbubble',
  hundredReplies: 'chatbubbles',
  tenUpvotes: 'flame',
  firstPoll: 'stats-chart',
  firstHostedRoom: 'mic',
  firstPhotoPost: 'camera',
  firstFriend: 'person-add',
  tenFriends: 'people',
  firstAlbum: 'images',
  firstWin: 'dice',
  foundingMember: 'flag',
  goldenTicket: 'ticket',
  superfan: 'star',
};

export function TrophyMedal({ trophy, size }: { trophy: Schema<'Trophy'>; size: number }) {
  return (
    <Medal icon={iconsByCode[trophy.code] ?? 'trophy'} size={size} isLocked={!trophy.awardedAt} />
  );
}
