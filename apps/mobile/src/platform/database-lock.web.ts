const NAME = 'carb-diary-databases';
/** A page that is being reloaded holds its lock for a moment longer. */
const CLAIM_WAIT_MS = 1000;
const TAKE_OVER_WAIT_MS = 10_000;

const otherTabs = new BroadcastChannel(NAME);
let held = false;
let claiming: Promise<boolean> | null = null;

function acquire(waitMs: number, onHandOver: () => Promise<void>): Promise<boolean> {
  if (held) return Promise.resolve(true);
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(waitMs);
    const holdUntilUnload = (): Promise<never> => {
      held = true;
      // expo-sqlite's worker keeps its files open for as long as the page lives.
      otherTabs.onmessage = () => void onHandOver().finally(() => location.reload());
      resolve(true);
      return new Promise(() => {});
    };
    navigator.locks
      .request(NAME, { signal }, holdUntilUnload)
      .catch((error: unknown) => (signal.aborted ? resolve(false) : reject(error)));
  });
}

export function claimDatabases(onHandOver: () => Promise<void>): Promise<boolean> {
  // A second request would wait behind this tab's own first one.
  return (claiming ??= acquire(CLAIM_WAIT_MS, onHandOver).finally(() => (claiming = null)));
}

export function takeOverDatabases(onHandOver: () => Promise<void>): Promise<boolean> {
  const acquired = acquire(TAKE_OVER_WAIT_MS, onHandOver);
  otherTabs.postMessage('hand over');
  return acquired;
}
