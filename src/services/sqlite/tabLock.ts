const LOCK = 'brimlog-database';

/** On a reload, the page before this one takes a moment to let go. */
const PATIENCE_MS = 500;

/** A browser lets only one tab open the database file. Resolves once this tab may, and holds on until it closes. */
export function claimDatabaseForTab(onBlocked: () => void): Promise<void> {
  const blocked = setTimeout(onBlocked, PATIENCE_MS);
  return new Promise((resolve, reject) => {
    function holdForever() {
      clearTimeout(blocked);
      resolve();
      return new Promise(() => undefined);
    }
    navigator.locks.request(LOCK, holdForever).catch(reject);
  });
}
