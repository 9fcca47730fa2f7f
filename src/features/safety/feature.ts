import type { Feature } from '../../shared/navigation/types';
import { onUserEvent } from '../../shared/realtime/listeners';
import type { CodeRequest } from '../auth/services/authApi';
import { BlockListScreen } from './screens/BlockListScreen';
import { ConfirmDeletionScreen } from './screens/ConfirmDeletionScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { applyBlockChange } from './services/applyBlockChange';

export interface SafetyParamList {
  BlockList: undefined;
  DeleteAccount: { phone: string };
  ConfirmDeletion: CodeRequest;
}

export const safetyFeature: Feature<SafetyParamList> = {
  routes: {
    BlockList: { component: BlockListScreen, path: 'blocked-users' },
    DeleteAccount: { component: DeleteAccountScreen, access: 'always' },
    ConfirmDeletion: { component: ConfirmDeletionScreen, access: 'always' },
  },
  start: () => [onUserEvent('block.changed', applyBlockChange)],
};
