// What a web app must do for itself. On a phone the store installs and updates the app.

export function checkForUpdate(): void {}

/** Lets the app open with no network, and looks for new versions until the result is called. */
export function install(): () => void {
  return () => {};
}

/** Asks the browser not to evict the diary when the disk runs low. */
export function keepStorage(): void {}

/** Calls back once a new version is downloaded. Returns the way to stop listening. */
export function onUpdateReady(_listener: () => void): () => void {
  return () => {};
}

/** Restarts in the downloaded version, if there is one: it resolves only when there is none. */
export async function restartIfUpdated(_beforeRestart: () => Promise<void>): Promise<void> {}
