import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds `{ services, stores }`, which never change while the app runs. */
export const AppContext = createContext(null);

export function useServices() {
  return useContext(AppContext).services;
}

/** Returns every store, for event handlers that read state without subscribing. */
export function useStores() {
  return useContext(AppContext).stores;
}

/** Subscribes to `selector(state)` of the store called `storeName`. */
export function useAppStore(storeName, selector) {
  return useStore(useStores()[storeName], selector);
}
