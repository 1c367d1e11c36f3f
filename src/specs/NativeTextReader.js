// @flow strict-local
import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

// Positions are fractions of the upright image, with the origin at top left.
type Line = {
  text: string,
  x: number,
  y: number,
  width: number,
  height: number,
};

export interface Spec extends TurboModule {
  readLines(uri: string): Promise<Array<Line>>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ShelfwardTextReader');
