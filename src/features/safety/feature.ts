import type { Feature } from '../../shared/navigation/types';
import { onUserEvent } from '../../shared/realtime/listeners';
import type { CodeRequest } from '../auth/services/authApi';
import { BlockedUsersScreen } from './screens/BlockedUsersScreen';
import { ConfirmDeletionScreen } from './screens/ConfirmDeletionScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { applyBlockChange } from './services/applyBlockChange';

export interface SafetyParamList {
  BlockedUsers: undefined;
  DeleteAccount: { phone: string };
  ConfirmDeletion: CodeRequest;
}

export const safetyFeature: Feature<SafetyParamList> = {
  routes: {
    BlockedUsers: { component: BlockedUsersScreen, path: 'blocked-users' },
    DeleteAccount: { component: DeleteAccountScreen, access: 'always' },
    ConfirmDeletion: { component: ConfirmDeletionScreen, access: 'always' },
  },
  start: () => [onUserEvent('block.changed', applyBlockChange)],
};
