import { UnavailableScreen } from '../../shared/components/states/UnavailableState';
import type { Feature } from '../../shared/navigation/types';

export interface MessagesParamList {
  Conversation: { userId: string };
}

export const messagesFeature: Feature<MessagesParamList> = {
  routes: {
    Conversation: { component: UnavailableScreen, path: 'messages/:userId' },
  },
};
