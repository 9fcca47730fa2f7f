import { UnavailableScreen } from '../../shared/components/states/UnavailableState';
import type { Feature } from '../../shared/navigation/types';

export interface GiftCodesParamList {
  GiftCode: undefined;
}

export const giftCodesFeature: Feature<GiftCodesParamList> = {
  routes: {
    GiftCode: { component: UnavailableScreen },
  },
};
