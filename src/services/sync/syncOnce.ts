import { nextPush, requeueForLiveVehicles } from '@/db/logRows/outbox';
import { applyUnlessCancelled, type SyncRun } from './context';
import { pullChanges } from './pull';
import { pushPending } from './push';

/** Pushes, then pulls. It resolves only when every vehicle has caught up and nothing that can be sent is waiting. */
export async function syncOnce(run: SyncRun): Promise<void> {
  do {
    await pushPending(run);
    await pullChanges(run);
    await applyUnlessCancelled(run, requeueForLiveVehicles);
  } while (await run.database.read(nextPush));
}
