type HapticEffect = 'light' | 'selection' | 'success' | 'error';

export interface Haptics {
  playEffect: (effect: HapticEffect) => void;
}
