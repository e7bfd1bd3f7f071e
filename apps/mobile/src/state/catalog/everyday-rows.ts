import { everydayByRow, type EverydayByRow } from '@carb-diary/foods/logged-foods';

let byRow: EverydayByRow | undefined;

/** What names saved table foods in the app's language. Empty if the tables cannot load: saved names then stay. */
export async function loadEverydayRows(): Promise<EverydayByRow> {
  const bundled = await import('@carb-diary/foods/bundled').catch(() => null);
  return bundled ? (byRow ??= everydayByRow(bundled.bundledTables.everyday)) : new Map();
}
