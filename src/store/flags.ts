import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { type Appearance, FREE_APPEARANCE } from '@/domain/settings/settings';

interface Flags {
  onboardingDone: boolean;
  /** A copy of what the settings and the tier come to, known before the database is open. */
  appearance: Appearance;
  lastBackupAt: number | null;
  lastSyncAt: number | null;
}

/** True once the flags have been read, or have failed to be and so keep their defaults. */
export const useFlagsAreLoaded = create(() => false);

/** Small facts about this installation. Losing them loses none of the log. */
export const useFlags = create<Flags>()(
  persist((): Flags => ({ onboardingDone: false, appearance: FREE_APPEARANCE, lastBackupAt: null, lastSyncAt: null }), {
    name: 'flags',
    storage: createJSONStorage(() => AsyncStorage),
    onRehydrateStorage: () => () => useFlagsAreLoaded.setState(true),
  }),
);
