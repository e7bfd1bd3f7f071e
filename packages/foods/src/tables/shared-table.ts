/** How a server hands the installable tables to its devices. */
export const TABLE_PATHS = {
  status: '/api/tables',
  pack: (table: string): string => `/api/tables/${table}`,
} as const;

/** By table: a version that changes whenever the server's copy does, or null when it has none. */
export type TablesStatus = Record<string, string | null>;
