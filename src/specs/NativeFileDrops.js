// @flow strict-local
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

type DroppedFile = {
  uri: string,
  name: string,
  size: number,
};

export interface Spec extends TurboModule {
  setEnabled(isEnabled: boolean): void;
  +onDrop: CodegenTypes.EventEmitter<DroppedFile>;
  // Emits the reason why a dropped file could not be copied.
  +onDropError: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ShelfwardFileDrops');
