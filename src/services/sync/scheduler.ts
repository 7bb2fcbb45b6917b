import { readAccount } from '@/db/account';
import { isRefusal, Refusal } from '@/domain/log/refusal';
import type { Secrets } from '@/services/secrets/secrets';
import { newRun, type SyncDevice, type SyncRun } from './context';
import { syncOnce } from './syncOnce';

const AFTER_EDIT_MS = 1500;
const FIRST_BACKOFF_MS = 2000;
const LONGEST_BACKOFF_MS = 5 * 60 * 1000;

export type SyncStatus =
  { state: 'off' | 'syncing' } | { state: 'upToDate'; at: number } | { state: 'error'; at: number; error: unknown };

interface SyncListeners {
  onStatus: (status: SyncStatus) => void;
  /** After every run, failed ones too, with the vehicles that it changed. */
  onFinished: (changed: Set<string>) => unknown;
}

export type SyncScheduler = ReturnType<typeof createSyncScheduler>;

/** Runs one sync at a time, and after a failure tries again with a growing pause. */
export function createSyncScheduler(device: SyncDevice, secrets: Secrets, { onStatus, onFinished }: SyncListeners) {
  let running: AbortController | null = null;
  let finished = Promise.resolve();
  let isWantedAgain = false;
  let isOn = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startIn(milliseconds: number) {
    clearTimeout(timer);
    timer = setTimeout(() => void now(), milliseconds);
  }

  async function attempt(run: SyncRun): Promise<SyncStatus> {
    try {
      isOn = (await run.database.read(readAccount))?.syncEnabled ?? false;
      if (!isOn || run.signal.aborted) return { state: 'off' };
      if (!(await secrets.readToken())) throw new Refusal('signedOut');
      onStatus({ state: 'syncing' });
      await syncOnce(run);
      return { state: 'upToDate', at: Date.now() };
    } catch (error) {
      if (isRefusal(error, 'signedOut') && !run.signal.aborted) await secrets.clearToken();
      return { state: 'error', at: Date.now(), error };
    }
  }

  async function start(): Promise<void> {
    clearTimeout(timer);
    running = new AbortController();
    const run = newRun(device, running.signal);
    const status = await attempt(run);
    await onFinished(run.changed);
    if (run.signal.aborted) return;

    running = null;
    failures = status.state === 'error' ? failures + 1 : 0;
    if (isWantedAgain) return now();
    onStatus(status);
    if (status.state === 'error' && !isRefusal(status.error, 'signedOut', 'outdatedApp')) {
      startIn(Math.min(LONGEST_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** (failures - 1)) * (1 - Math.random() / 4));
    }
  }

  /** Resolves once a sync that began after this call has ended. */
  function now(): Promise<void> {
    isWantedAgain = running !== null;
    if (!running) finished = start();
    return finished;
  }

  return {
    now,

    afterEdit() {
      if (!isOn) return;
      if (failures === 0) onStatus({ state: 'syncing' });
      if (running) isWantedAgain = true;
      else startIn(AFTER_EDIT_MS);
    },

    /** Stops the run under way, whose response is then dropped, and any that is planned. */
    cancel() {
      clearTimeout(timer);
      running?.abort();
      running = null;
    },
  };
}
