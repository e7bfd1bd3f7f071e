import type { Entry } from '@carb-diary/core/sync/entry';

/** The owner of shared foods. It is a valid row id, and no account has it. */
export const SHARED_OWNER = 'shared';

/** With the head's and the history's own writes, a commit stays within the 100 operations of an Appwrite transaction. */
export const ROWS_PER_COMMIT = 90;

/** Rows of older commits' marks are numbered from here, far above any change. */
export const HISTORY_START = 2 ** 40;

/** A commit's first number, and the random text that tells it from any other with that number. */
export type CommitMark = [first: number, mark: string];

/** An owner's small summary, written with every commit. Stores read only `seq`; keep the rest as JSON. */
export interface Head {
  /** The last number given out. It rises with every commit, even one with no rows. */
  seq: number;
  /** The ids of the persons that are not deleted. */
  persons: string[];
  /** A cascade under way: rows numbered below `before` may still hold these deleted persons' content. */
  erasing: { persons: string[]; before: number } | null;
  /** The size of the entries as JSON, for the quota. The first release did not count what it wrote. */
  bytes?: number;
  /** In the shared owner's head, once the server has been restored. */
  epoch?: string;
  /** Of the latest commits, oldest first. */
  marks?: CommitMark[];
}

export interface Row<Content = Entry> {
  /** Unique for its owner, and at most 43 characters. */
  key: string;
  /** Unique for its owner: the number of its last change, or a number above `HISTORY_START`. */
  seq: number;
  /** JSON of up to 1 MB, which stores do not look into. */
  entry: Content;
}

export interface RowRange {
  /** Both bounds are excluded. */
  after: number;
  before: number;
  order: 'newest' | 'oldest';
  /** At most 500. Fewer rows than this means that the range has no more. */
  limit: number;
}

/** Where a host keeps records. It holds no rules, and a read sees every commit that has resolved. */
export interface RecordStore {
  head(owner: string): Promise<Head | null>;
  /** Those that exist, in any order. */
  get(owner: string, keys: readonly string[]): Promise<Row[]>;
  range<Content = Entry>(owner: string, range: RowRange): Promise<Row<Content>[]>;
  /**
   * Durably writes the head and creates or replaces at most `ROWS_PER_COMMIT` + 1 rows, all or none.
   * False, with nothing written, unless the stored head's `seq` (0 with no head) is `fromSeq`.
   */
  commit(owner: string, fromSeq: number, head: Head, rows: readonly Row<unknown>[]): Promise<boolean>;
  /** Deletes all of an owner's rows, then its head. After a failure, call it again. */
  erase(owner: string): Promise<void>;
  /** Every owner that has a head. */
  owners(): Promise<string[]>;
}
