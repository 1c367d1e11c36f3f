// @flow strict-local
import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  // Resolves when the print dialog closes, whether or not the user printed.
  printPdf(uri: string, jobName: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ShelfwardPrinter');
