/**
 * A browser lets one tab at a time open the databases; a phone runs one copy of the app.
 * Resolves to whether this copy has them. It closes them in `onHandOver` when another asks.
 */
export async function claimDatabases(_onHandOver: () => Promise<void>): Promise<boolean> {
  return true;
}

/** The same, after asking the tab that has them to let go. */
export const takeOverDatabases = claimDatabases;
