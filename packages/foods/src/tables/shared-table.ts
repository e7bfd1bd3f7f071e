/** How a server hands the installable tables to its devices. */
export const TABLE_PATHS = {
  status: '/api/tables',
  pack: (table: string): string => `/api/tables/${table}`,
  download: (table: string): string => `/api/tables/${table}/download`,
} as const;

/** By table: a version that changes whenever the server's copy does, or null when it has none. */
export type TablesStatus = Record<string, string | null>;

/** `changed`: the address gives something other than the edition that the app knows. */
export type DownloadFailure = 'unreachable' | 'cut' | 'changed';

/** While it is `pending`, ask again: the same download goes on. */
export type DownloadReply = { version: string } | { failure: DownloadFailure } | { pending: true };
