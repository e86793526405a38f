import { create } from "zustand";
import { selectAccountId, useAuthStore } from "./authStore";

/** Creates an in-memory store of values by id, which is emptied when the account changes. */
export function createAccountScopedStore<Value>() {
  const store = create<Record<string, Value>>(() => ({}));
  useAuthStore.subscribe((state, previousState) => {
    if (selectAccountId(state) !== selectAccountId(previousState)) store.setState({}, true);
  });
  return store;
}
