import { albumsFeature, type AlbumsParamList } from '../features/albums/feature';
import { authFeature, type AuthParamList } from '../features/auth/feature';
import { feedFeature, type FeedParamList } from '../features/feed/feature';
import { forumFeature, type ForumParamList } from '../features/forum/feature';
import { friendsFeature, type FriendsParamList } from '../features/friends/feature';
import { gamesFeature, type GamesParamList } from '../features/games/feature';
import { giftCodesFeature, type GiftCodesParamList } from '../features/giftCodes/feature';
import { leaderboardFeature, type LeaderboardParamList } from '../features/leaderboard/feature';
import { messagesFeature, type MessagesParamList } from '../features/messages/feature';
import { moderationFeature, type ModerationParamList } from '../features/moderation/feature';
import {
  notificationsFeature,
  type NotificationsParamList,
} from '../features/notifications/feature';
import { profileFeature, type ProfileParamList } from '../features/profile/feature';
import { ranksFeature, type RanksParamList } from '../features/ranks/feature';
import { roomsFeature, type RoomsParamList } from '../features/rooms/feature';
import { safetyFeature, type SafetyParamList } from '../features/safety/feature';
import { searchFeature, type SearchParamList } from '../features/search/feature';
import { settingsFeature, type SettingsParamList } from '../features/settings/feature';
import type { SharedParamList } from '../shared/navigation/types';
import { registerWriteTypes } from '../shared/offline/writeType';

type AppParamList = SharedParamList &
  AlbumsParamList &
  AuthParamList &
  FeedParamList &
  ForumParamList &
  FriendsParamList &
  GamesParamList &
  GiftCodesParamList &
  LeaderboardParamList &
  MessagesParamList &
  ModerationParamList &
  NotificationsParamList &
  ProfileParamList &
  RanksParamList &
  RoomsParamList &
  SafetyParamList &
  SearchParamList &
  SettingsParamList;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this global.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends AppParamList {}
  }
}

export const features = [
  albumsFeature,
  authFeature,
  feedFeature,
  forumFeature,
  friendsFeature,
  gamesFeature,
  giftCodesFeature,
  leaderboardFeature,
  messagesFeature,
  moderationFeature,
  notificationsFeature,
  profileFeature,
  ranksFeature,
  roomsFeature,
  safetyFeature,
  searchFeature,
  settingsFeature,
];

/** Starts every feature. Returns the function that ends their subscriptions. */
export function startFeatures(): () => void {
  registerWriteTypes(...features.flatMap((feature) => feature.writeTypes ?? []));
  const subscriptions = features.flatMap((feature) => feature.start?.() ?? []);
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
