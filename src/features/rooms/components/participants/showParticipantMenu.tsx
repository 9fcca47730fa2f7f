import { t } from 'i18next';
import type { Schema } from '../../../../shared/api/schema';
import type { IconName } from '../../../../shared/components/Icon';
import { confirmAction } from '../../../../shared/components/sheet/confirmAction';
import { showMenu, type MenuItem } from '../../../../shared/components/sheet/showMenu';
import { showErrorToast, showToast } from '../../../../shared/components/toast/toastStore';
import { UserRow } from '../../../../shared/components/users/UserRow';
import { getDisplayName } from '../../../../shared/format/users';
import { openRoute } from '../../../../shared/navigation/openRoute';
import { createBlockItem } from '../../../safety/components/createBlockItem';
import { createReportItem } from '../../../safety/components/createReportItem';
import { listParticipantActions, type ParticipantAction } from '../../participantActions';
import {
  clearParticipantMute,
  dismissRaisedHand,
  muteParticipant,
  removeParticipant,
  setParticipantRole,
  type ParticipantPath,
} from '../../services/hostTools';
import { releaseSpeakerSlot } from '../../services/participation';
import { selectOwnRole, useRoomStore } from '../../store/roomStore';
import type { RoomRole } from '../../types';
import { describeParticipant } from './describeParticipant';

type User = Schema<'UserSummary'>;
type Command = (path: ParticipantPath, name: string) => Promise<void>;

async function confirmRemoval(path: ParticipantPath, name: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: t('rooms:participant.removeTitle', { name }),
    message: t('rooms:participant.removeMessage'),
    confirmLabel: t('rooms:participant.removeConfirm'),
    isDestructive: true,
  });
  if (isConfirmed) {
    await removeParticipant(path);
    showToast(t('rooms:participant.removed', { name }));
  }
}

function createRoleCommand(role: Schema<'AssignableRoomRole'>): Command {
  return async (path, name) => {
    const target = useRoomStore.getState().roster.participants.get(path.userId);
    await setParticipantRole(path, role);
    // The server invites a listener who has not asked to speak.
    if (role !== 'listener' && target?.role === 'listener' && !target.handRaised) {
      showToast(t('rooms:participant.invitationSent', { name }));
    }
  };
}

const hostTools: Record<ParticipantAction, { icon: IconName; run: Command }> = {
  acceptHand: { icon: 'mic-outline', run: createRoleCommand('speaker') },
  dismissHand: { icon: 'hand-right-outline', run: dismissRaisedHand },
  invite: { icon: 'mic-outline', run: createRoleCommand('speaker') },
  withdrawInvitation: { icon: 'close-circle-outline', run: createRoleCommand('listener') },
  mute: { icon: 'mic-off-outline', run: muteParticipant },
  clearMute: { icon: 'lock-open-outline', run: clearParticipantMute },
  makeCohost: { icon: 'star-outline', run: createRoleCommand('cohost') },
  makeSpeaker: { icon: 'star-half-outline', run: createRoleCommand('speaker') },
  demote: { icon: 'headset-outline', run: createRoleCommand('listener') },
  remove: { icon: 'remove-circle-outline', run: confirmRemoval },
};

export function createHostToolItem(
  roomId: string,
  user: User,
  action: ParticipantAction,
): MenuItem {
  const { icon, run } = hostTools[action];
  return {
    label: t(`rooms:participant.actions.${action}`),
    icon,
    isDestructive: action === 'remove',
    onPress: () =>
      void run({ roomId, userId: user.id }, getDisplayName(user)).catch(showErrorToast),
  };
}

export function createStepDownItem(roomId: string, ownRole: RoomRole): MenuItem | false {
  return (
    (ownRole === 'speaker' || ownRole === 'cohost') && {
      label: t('rooms:room.stepDown'),
      icon: 'headset-outline',
      onPress: () => void releaseSpeakerSlot(roomId).catch(showErrorToast),
    }
  );
}

export function showParticipantMenu(roomId: string, user: User): void {
  const state = useRoomStore.getState();
  const participant = state.roster.participants.get(user.id);
  const isOwn = user.id === state.ownUserId;
  const actions =
    participant && !isOwn ? listParticipantActions(selectOwnRole(state), participant) : [];

  showMenu({
    header: (
      <UserRow
        user={user}
        subtitle={participant && describeParticipant(participant)}
        avatarSize={52}
        onPress={null}
        className="mb-2"
      />
    ),
    items: [
      {
        label: t('rooms:participant.viewProfile'),
        icon: 'person-outline',
        onPress: () => openRoute(`/users/${user.id}`),
      },
      isOwn && createStepDownItem(roomId, selectOwnRole(state)),
      ...actions.map((action) => createHostToolItem(roomId, user, action)),
      !isOwn && createReportItem(t('rooms:participant.report'), { type: 'user', id: user.id }),
      !isOwn && !state.blockedUserIds.includes(user.id) && createBlockItem(user),
    ],
  });
}
