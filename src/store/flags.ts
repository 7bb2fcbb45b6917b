import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Flags {
  onboardingDone: boolean;
}

/** Small facts about this installation. Losing them loses none of the log. */
export const useFlags = create<Flags>()(
  persist((): Flags => ({ onboardingDone: false }), {
    name: 'flags',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
