import type { Feature } from '../../shared/navigation/types';
import { GiftCodeScreen } from './screens/GiftCodeScreen';

export interface GiftCodesParamList {
  GiftCode: undefined;
}

export const giftCodesFeature: Feature<GiftCodesParamList> = {
  routes: {
    GiftCode: { component: GiftCodeScreen, path: 'gift-code' },
  },
};
