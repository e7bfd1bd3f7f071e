import { checkId, fail, stamps, type Project } from './project';

const DEFAULT_PAGE = 25;

/** MariaDB's usual collation ignores case and accents, in ids too. */
export function fold(value) {
  return typeof value === 'string' ? value.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase() : value;
}

export function databaseOf(project: Project, databaseId: string) {
  return project.databases.get(databaseId) ?? fail(404, 'database_not_found');
}

export function tableOf(project: Project, { databaseId, tableId }) {
  return databaseOf(project, databaseId).tables.get(tableId) ?? fail(404, 'table_not_found');
}

/** The table's permission or the row's suffices. An API key needs neither. */
export function permits(caller, action: string, table, row?) {
  if (caller.scopes) return true;
  const granted = [...table.$permissions, ...(table.rowSecurity && row ? row.$permissions : [])];
  return caller.roles.some((role) => granted.includes(`${action}("${role}")`));
}

function fits(column, value) {
  if (value === null) return !column.required;
  if (column.type === 'integer') return Number.isInteger(value) && value >= column.min && value <= column.max;
  return typeof value === 'string' && [...value.slice(0, 40_000)].length <= (column.size ?? Infinity);
}

/** Creates or updates a row. Columns that the data leaves out keep their values. */
export function writeRow(table, id: string, data, { mustBeNew = false } = {}) {
  const held = table.rows.get(fold(checkId(id)));
  if (held && mustBeNew) fail(409, 'row_already_exists');
  const columns = table.columns.filter(({ status }) => status === 'available');
  const row = {
    ...stamps(),
    $id: id,
    $sequence: ++table.sequence,
    $tableId: table.$id,
    $databaseId: table.databaseId,
    $permissions: [],
    ...Object.fromEntries(columns.map(({ key }) => [key, null])),
    ...held,
    ...data,
    $updatedAt: stamps().$updatedAt,
  };
  const unknown = Object.keys(data).find(
    (key) => key[0] !== '$' && !columns.some((each) => each.key === key),
  );
  const invalid = unknown ?? columns.find((column) => !fits(column, row[column.key]))?.key;
  if (invalid) fail(400, 'row_invalid_structure', `Invalid column "${invalid}"`);
  if (
    !row.$permissions.every((text) =>
      /^\w+\("(any|users|user:[\w.-]+|label:[A-Za-z0-9]{1,36})"\)$/.test(text),
    )
  ) {
    fail(400, 'row_invalid_structure', 'Invalid permissions');
  }
  for (const index of table.indexes.filter(({ type }) => type === 'unique')) {
    const clashes = (other) =>
      other !== held && index.columns.every((key) => fold(other[key]) === fold(row[key]));
    if ([...table.rows.values()].some(clashes)) fail(409, 'row_already_exists');
  }
  table.rows.set(fold(id), row);
  return row;
}

export function queriesOf(c): string[] {
  return Object.entries<string>(c.req.query()).flatMap(([name, text]) =>
    name.startsWith('queries[') ? text : [],
  );
}

const FILTERS = {
  equal: (value, values) => values.includes(value),
  greaterThan: (value, [bound]) => value > bound,
  lessThan: (value, [bound]) => value < bound,
};

export function selectRows(table, rows, texts: string[], limit = DEFAULT_PAGE) {
  if (texts.length > 100 || texts.some((text) => text.length > 4096)) fail(400, 'general_argument_invalid');
  let cursor, selected;
  for (const { method, attribute, values = [] } of texts.map((text) => JSON.parse(text))) {
    const known = !attribute || attribute[0] === '$' || table.columns.some(({ key }) => key === attribute);
    if (!known || values.length > 500 || values.includes(null)) fail(400, 'general_query_invalid');
    if (method === 'limit' && values[0] >= 1) limit = values[0];
    else if (method === 'select') selected = values;
    else if (method === 'cursorAfter') cursor = fold(values[0]);
    else if (method === 'orderAsc' || method === 'orderDesc') {
      const sign = method === 'orderAsc' ? 1 : -1;
      rows = rows.toSorted((a, b) => (fold(a[attribute]) < fold(b[attribute]) ? -sign : sign));
    } else if (FILTERS[method] && values.length > 0) {
      const folded = values.map(fold);
      rows = rows.filter((row) => FILTERS[method](fold(row[attribute]), folded));
    } else fail(400, 'general_query_invalid', `Invalid query: ${method}`);
  }
  if (cursor && !table.rows.has(cursor)) fail(400, 'general_cursor_not_found');
  const start = cursor ? rows.indexOf(table.rows.get(cursor)) + 1 : 0;
  const narrowed = (row) =>
    Object.fromEntries(Object.entries(row).filter(([key]) => key[0] === '$' || selected.includes(key)));
  const page = rows.slice(start, start + limit);
  return { total: Math.min(rows.length, 5000), rows: selected ? page.map(narrowed) : page };
}
