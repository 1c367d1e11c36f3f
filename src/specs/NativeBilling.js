// @flow strict-local
import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

type Purchase = {
  // 'purchased', 'pending' (Google Play) or 'unverified' (App Store).
  state: string,
  token: string,
  isAcknowledged: boolean,
};

export interface Spec extends TurboModule {
  // Refunded purchases are not listed.
  queryPurchases(productId: string): Promise<Array<Purchase>>;
  queryPrice(productId: string): Promise<string>;
  // Resolves with 'purchased', 'pending', 'cancelled' or 'alreadyOwned'.
  requestPurchase(productId: string): Promise<string>;
  acknowledgePurchase(token: string): Promise<void>;
  // Can prompt for a sign-in. Also resolves when the user dismisses the prompt.
  syncPurchases(): Promise<void>;
  +onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ShelfwardBilling');
