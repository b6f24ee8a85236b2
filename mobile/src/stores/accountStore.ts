import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';

const resets: (() => void)[] = [];

/** A zustand store that goes back to its first state whenever the account leaves the device. */
export function accountStore<State>(initialise: StateCreator<State>): UseBoundStore<StoreApi<State>> {
  const store = create(initialise);
  resets.push(() => store.setState(store.getInitialState(), true));
  return store;
}

export function resetAccountStores(): void {
  for (const reset of resets) reset();
}
