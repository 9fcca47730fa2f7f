import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** Implemented by AudioFocusModule.kt and AudioFocusModule.mm. */
export interface Spec extends TurboModule {
  requestFocus(): void;
  abandonFocus(): void;
  readonly onInterruption: CodegenTypes.EventEmitter<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioFocus');
