// @flow strict-local
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  // commandsJson is an array of { id, title, key, modifiers, menu, isEnabled }.
  setCommands(commandsJson: string): void;
  // Emits the id of the selected command.
  +onCommand: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ShelfwardMenus');
