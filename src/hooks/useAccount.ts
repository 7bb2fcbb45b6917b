import { useMutation, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import { wipeDatabase } from '@/db/wipe';
import { closeAccount, enterSession, type Handover, signOut, switchSync } from '@/services/sync/account';
import { useFlags } from '@/store/flags';
import { hideToast } from '@/store/toast';
import type { Session } from '@contract/wire';
import { sessionQuery, WHOLE_LOG } from './queries';
import { type RunningApp, useApp } from './useApp';
import { tierCheckQuery } from './usePlan';

export function useSession() {
  const { database, secrets } = useApp();
  return useSuspenseQuery(sessionQuery(database, secrets)).data;
}

/** A change to who is signed in, or to whether they sync. */
function useAccountChange<Input = void>(change: (app: RunningApp, input: Input) => Promise<void>) {
  const app = useApp();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => change(app, input),
    async onSettled() {
      await queryClient.refetchQueries(WHOLE_LOG);
      void app.sync.now();
      void queryClient.refetchQueries(tierCheckQuery(app));
    },
  }).mutateAsync;
}

export function useEnterSession() {
  return useAccountChange((app, { session, handover }: { session: Session; handover: Handover }) =>
    enterSession(app, session, handover),
  );
}

export function useSwitchSync() {
  return useAccountChange(switchSync);
}

export function useSignOut() {
  return useAccountChange(signOut);
}

export function useCloseAccount() {
  return useAccountChange(closeAccount);
}

async function eraseDevice(app: RunningApp): Promise<void> {
  await signOut(app);
  await app.files.clearCache();
  await wipeDatabase(app.database);
}

export function useDeleteAllData() {
  const erase = useAccountChange(eraseDevice);
  return async () => {
    // A toast may still be offering to undo a deletion.
    hideToast();
    await erase();
    useFlags.setState(useFlags.getInitialState());
  };
}
