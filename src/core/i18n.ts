import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { albumsStrings } from '../features/albums/strings';
import { authStrings } from '../features/auth/strings';
import { feedStrings } from '../features/feed/strings';
import { forumStrings } from '../features/forum/strings';
import { friendsStrings } from '../features/friends/strings';
import { gamesStrings } from '../features/games/strings';
import { giftCodesStrings } from '../features/giftCodes/strings';
import { leaderboardStrings } from '../features/leaderboard/strings';
import { messagesStrings } from '../features/messages/strings';
import { moderationStrings } from '../features/moderation/strings';
import { notificationsStrings } from '../features/notifications/strings';
import { profileStrings } from '../features/profile/strings';
import { ranksStrings } from '../features/ranks/strings';
import { roomsStrings } from '../features/rooms/strings';
import { safetyStrings } from '../features/safety/strings';
import { searchStrings } from '../features/search/strings';
import { settingsStrings } from '../features/settings/strings';
import { errorStrings } from '../shared/api/strings';
import { isolateDirection } from '../shared/format/textDirection';
import { mediaStrings } from '../shared/media/strings';
import { offlineStrings } from '../shared/offline/strings';
import { commonStrings } from '../shared/strings';

const namespaces = {
  api: errorStrings,
  common: commonStrings,
  media: mediaStrings,
  offline: offlineStrings,
  albums: albumsStrings,
  auth: authStrings,
  feed: feedStrings,
  forum: forumStrings,
  friends: friendsStrings,
  games: gamesStrings,
  giftCodes: giftCodesStrings,
  leaderboard: leaderboardStrings,
  messages: messagesStrings,
  moderation: moderationStrings,
  notifications: notificationsStrings,
  profile: profileStrings,
  ranks: ranksStrings,
  rooms: roomsStrings,
  safety: safetyStrings,
  search: searchStrings,
  settings: settingsStrings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof namespaces;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: namespaces },
  initAsync: false,
  // React Native renders text, never markup, so this replaces the default HTML escaping.
  interpolation: { escape: isolateDirection },
});
