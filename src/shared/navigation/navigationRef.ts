import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParamList } from './types';

/** The root navigator, for code outside React. Check `isReady()` before navigating. */
export const navigationRef = createNavigationContainerRef<RootParamList>();
