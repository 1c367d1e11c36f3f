// @flow strict-local
import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  updateWidget(payloadJson: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ShelfwardWidgets');
