import { Query, type Models, type TablesDB } from 'node-appwrite';
import { DATABASE_ID, type TableId } from './layout';

/** Rows in one reply or bulk call, and values in one query. Every plan allows this many. */
const PAGE = 100;

export function pagesOf<Item>(items: readonly Item[]): Item[][] {
  const length = Math.ceil(items.length / PAGE);
  return Array.from({ length }, (_, page) => items.slice(page * PAGE, (page + 1) * PAGE));
}

/** Reads go through queries, which unlike a row fetched by id are never answered from Appwrite's cache. */
export class Table<Data> {
  /** What names this table in a call. */
  readonly at: { databaseId: string; tableId: TableId };

  constructor(
    private readonly database: TablesDB,
    tableId: TableId,
  ) {
    this.at = { databaseId: DATABASE_ID, tableId };
  }

  async find(filters: string[], limit: number): Promise<(Data & Models.Row)[]> {
    const queries = [...filters, Query.limit(limit)];
    return (await this.database.listRows<Data & Models.Row>({ ...this.at, queries, total: false })).rows;
  }

  /**
   * Up to `limit` rows in the order of a column that tells them apart. Its last value is the cursor:
   * Appwrite's own is a row's id, which fails once that row is deleted and jumps once it is changed.
   */
  async scan(
    filters: string[],
    column: (keyof Data & string) | '$id',
    { descending = false, limit = Infinity } = {},
  ): Promise<(Data & Models.Row)[]> {
    const [order, beyond] = descending
      ? [Query.orderDesc, Query.lessThan]
      : [Query.orderAsc, Query.greaterThan];
    const rows: (Data & Models.Row)[] = [];
    while (rows.length < limit) {
      const last = rows.at(-1);
      const cursor = last ? [beyond(column, last[column] as string | number)] : [];
      const page = await this.find(
        [...filters, ...cursor, order(column)],
        Math.min(PAGE, limit - rows.length),
      );
      rows.push(...page);
      if (page.length < PAGE) break;
    }
    return rows;
  }

  async erase(filters: string[]): Promise<void> {
    const queries = [...filters, Query.limit(PAGE)];
    while ((await this.database.deleteRows({ ...this.at, queries })).total > 0);
  }
}
