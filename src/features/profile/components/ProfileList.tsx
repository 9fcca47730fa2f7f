import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { Schema } from '../../../shared/api/schema';
import { PagedList } from '../../../shared/components/lists/PagedList';
import type { QueryState } from '../../../shared/components/states/QueryFallback';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { useAlbumList } from '../../albums/hooks/useAlbumList';
import { useTimelineList } from '../../feed/hooks/useTimelineList';
import { useFriendList } from '../../friends/hooks/useFriendList';
import { AboutTab } from './AboutTab';
import { ProfileSummary } from './ProfileSummary';

const tabs = ['timeline', 'albums', 'friends', 'about'] as const;

interface ProfileListProps {
  profile: Schema<'Profile'>;
  profileQuery: QueryState;
  isOwn: boolean;
  onScroll: (offset: number) => void;
}

/** One list for the summary and all four tabs, so that a change of tab keeps the scroll offset. */
export function ProfileList({ profile, profileQuery, isOwn, onScroll }: ProfileListProps) {
  const { t } = useTranslation('profile');
  const [tab, setTab] = useState<(typeof tabs)[number]>('timeline');
  const lists = {
    timeline: useTimelineList(profile.user.id, tab === 'timeline'),
    albums: useAlbumList(profile.user.id, tab === 'albums'),
    friends: useFriendList(profile.user.id, tab === 'friends'),
  };

  const sharedProps = {
    ListHeaderComponent: (
      <>
        <ProfileSummary profile={profile} isOwn={isOwn} onShowFriends={() => setTab('friends')} />
        <SegmentedControl
          label={t('tabs.label')}
          options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
          className="my-2.5"
        />
      </>
    ),
    onRefresh: () =>
      Promise.all([profileQuery.refetch(), tab !== 'about' && lists[tab].query.refetch()]),
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      onScroll(event.nativeEvent.contentOffset.y),
    scrollEventThrottle: 16,
  };

  switch (tab) {
    case 'timeline':
      return <PagedList {...lists.timeline} {...sharedProps} />;
    case 'albums':
      return <PagedList {...lists.albums} {...sharedProps} />;
    case 'friends':
      return <PagedList {...lists.friends} {...sharedProps} />;
    case 'about':
      return (
        <PagedList
          query={profileQuery}
          items={[profile]}
          keyExtractor={() => 'about'}
          getItemType={() => 'about'}
          renderItem={({ item }) => <AboutTab profile={item} isOwn={isOwn} />}
          skeleton={null}
          empty={null}
          {...sharedProps}
        />
      );
  }
}
