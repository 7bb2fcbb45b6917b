const LOCK = 'brimlog-database';

/** On a reload, the page before this one takes a moment to let go. */
const PATIENCE_MS = 500;

let claim: Promise<void> | undefined;

/** A browser lets only one tab open the database file. Resolves once this tab may, and holds on until it closes. */
export function claimDatabaseForTab(onBlocked: () => void): Promise<void> {
  claim ??= new Promise((resolve, reject) => {
    const blocked = setTimeout(onBlocked, PATIENCE_MS);
    function holdForever() {
      clearTimeout(blocked);
      resolve();
      return new Promise(() => undefined);
    }
    navigator.locks.request(LOCK, holdForever).catch(reject);
  });
  return claim;
}
