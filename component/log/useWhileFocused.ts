import { useIsFocused } from "@react-navigation/native";
import { useStore, type StoreApi } from "zustand";

/** A store's state, for a screen that stands still behind others: no tag made there redraws it. */
export function useWhileFocused<State>(store: StoreApi<State>): State {
  const isFocused = useIsFocused();
  return useStore(store, (live) => (isFocused ? live : null)) ?? store.getState();
}
