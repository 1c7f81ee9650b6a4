import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

export function useStores() {
  return useContext(StoresContext);
}

function createStoreHook(storeName) {
  return function useNamedStore(selector) {
    return useStore(useStores()[storeName], selector);
  };
}

export const useBrewStore = createStoreHook('brew');
export const useClockStore = createStoreHook('clock');
export const useCoachStore = createStoreHook('coach');
export const useEntitlementStore = createStoreHook('entitlement');
export const useLogStore = createStoreHook('log');
export const useSettingsStore = createStoreHook('settings');
export const useSnackbarStore = createStoreHook('snackbar');
export const useTastingStore = createStoreHook('tastings');
