import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Creates a zustand store that persists under `name`. It outlives sign-out: no account data. */
export function createPersistedStore(name, initializer) {
  return create(
    persist(initializer, {
      name: `fourmost.ui.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
    })
  );
}
