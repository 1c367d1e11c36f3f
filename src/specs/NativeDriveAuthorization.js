// @flow strict-local
import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  // Resolves with null when the scope needs consent that was not given.
  authorize(scope: string, isInteractive: boolean): Promise<string | null>;
  clearAccessToken(token: string): Promise<void>;
}

// Null on Apple platforms, which sync through iCloud.
export default TurboModuleRegistry.get<Spec>('ShelfwardDriveAuthorization');
