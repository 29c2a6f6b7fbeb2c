import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoreContext = createContext(null);

/** Returns the selected state, and renders again when it changes. */
export function useAppState(selectState) {
  return useStore(useContext(StoreContext), selectState);
}

/** Returns the store's actions, which never change, without subscribing. */
export function useActions() {
  return useContext(StoreContext).getState();
}
