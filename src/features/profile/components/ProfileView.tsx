import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { DetailHeader } from '../../../shared/components/layout/DetailHeader';
import { HeaderBar } from '../../../shared/components/layout/HeaderBar';
import { Screen } from '../../../shared/components/layout/Screen';
import { ScrollContent } from '../../../shared/components/layout/ScrollContent';
import { QueryFallback } from '../../../shared/components/states/QueryFallback';
import { UnavailableState } from '../../../shared/components/states/UnavailableState';
import { useAccountId } from '../../../shared/session/sessionStore';
import { useProfileQuery } from '../hooks/useProfileQuery';
import { EditProfileButton, OwnProfileButtons } from './OwnProfileButtons';
import { ProfileCover } from './ProfileCover';
import { ProfileList } from './ProfileList';
import { ProfileMenuButton } from './ProfileMenuButton';
import { ProfileSummarySkeleton } from './ProfileSummarySkeleton';

/** The scroll offset at which the name has left the screen, so that the header shows it. */
const nameEndOffset = 140;

interface ProfileViewProps {
  userId: string;
  /** The Profile tab has no Back button. */
  isTab?: boolean;
}

export function ProfileView({ userId, isTab = false }: ProfileViewProps) {
  const { t } = useTranslation('profile');
  const isOwn = useAccountId() === userId;
  const query = useProfileQuery(userId);
  const profile = query.data;
  const scrollOffset = useSharedValue(0);
  const [isNameHidden, setIsNameHidden] = useState(false);

  function handleScroll(offset: number) {
    scrollOffset.set(offset);
    setIsNameHidden(offset > nameEndOffset);
  }

  const ownButtons = (
    <>
      <EditProfileButton />
      {isTab && <View className="flex-1" />}
      <OwnProfileButtons newVisitorCount={profile?.newVisitorCount} />
    </>
  );
  const headerBar = isTab ? (
    <HeaderBar>{ownButtons}</HeaderBar>
  ) : (
    <DetailHeader
      title={isNameHidden && !isOwn ? profile?.user.displayName : undefined}
      actions={isOwn ? ownButtons : profile && <ProfileMenuButton user={profile.user} />}
    />
  );

  return (
    <Screen header={<ProfileCover scrollOffset={scrollOffset}>{headerBar}</ProfileCover>}>
      {profile ? (
        <ProfileList profile={profile} isOwn={isOwn} profileQuery={query} onScroll={handleScroll} />
      ) : (
        <ScrollContent>
          <QueryFallback
            query={query}
            skeleton={<ProfileSummarySkeleton />}
            unavailable={
              <UnavailableState title={t('unavailable.title')} message={t('unavailable.message')} />
            }
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
