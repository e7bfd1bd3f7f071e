import { Hono } from 'hono';
import { checkId, checkRange, fail, needKey, stamps, uniqueId, type Project } from './project';
import { databaseOf, tableOf } from './rows';

const TABLE = '/:databaseId/tables/:tableId';
const ROW_BYTES = 65_535;
const INDEX_CHARACTERS = 767;

const shown = ({ rows, tables, sequence, ...model }) => model;

/** Columns and indexes are built in the background: here, by the second time that they are looked at. */
function look(part) {
  const seen = { ...part };
  part.status = 'available';
  return seen;
}

export function tableRoutes(project: Project) {
  const building = () => ({ ...stamps(), status: 'processing', error: '' });
  const table = (c, scope: string) => {
    needKey(c, scope);
    return tableOf(project, c.req.param());
  };
  const access = ({ name, permissions = [], rowSecurity = false, enabled = true }) => ({
    name,
    $permissions: permissions,
    rowSecurity,
    enabled,
  });

  return new Hono()
    .post('/', (c) => {
      needKey(c, 'databases.write');
      const { databaseId, name } = c.get('body');
      if (project.databases.size > 0) fail(403, 'additional_resource_not_allowed');
      const database = { ...stamps(), $id: checkId(databaseId), name, enabled: true, type: 'tablesdb' };
      project.databases.set(databaseId, { ...database, tables: new Map() });
      return c.json(database, 201);
    })
    .get('/:databaseId', (c) => {
      needKey(c, 'databases.read');
      return c.json(shown(databaseOf(project, c.req.param('databaseId'))));
    })
    .post('/:databaseId/tables', (c) => {
      needKey(c, 'tables.write');
      const { databaseId } = c.req.param();
      const { tables } = databaseOf(project, databaseId);
      const $id = checkId(c.get('body').tableId);
      if (tables.has($id)) fail(409, 'table_already_exists');
      const created = { ...stamps(), ...access(c.get('body')), $id, databaseId, columns: [], indexes: [] };
      tables.set($id, { ...created, rows: new Map(), sequence: 0 });
      return c.json(created, 201);
    })
    .put(TABLE, (c) => c.json(shown(Object.assign(table(c, 'tables.write'), access(c.get('body'))))))
    .post(`${TABLE}/columns/:type{varchar|longtext|integer}`, (c) => {
      const { columns } = table(c, 'tables.write');
      const column = { ...building(), ...c.get('body'), type: c.req.param('type') };
      if (columns.some(({ key }) => key === column.key)) fail(409, 'column_already_exists');
      if (column.type === 'varchar') checkRange(column.size, 1, 16_381);
      const bytes = [...columns, column].reduce((sum, { size }) => sum + (size ? size * 4 : 20), 0);
      if (bytes > ROW_BYTES) fail(400, 'column_limit_exceeded');
      columns.push(column);
      return c.json(column, 202);
    })
    .post(`${TABLE}/indexes`, (c) => {
      const { columns, indexes } = table(c, 'tables.write');
      const index = { ...building(), $id: uniqueId(), lengths: [], ...c.get('body') };
      if (indexes.some(({ key }) => key === index.key)) fail(409, 'index_already_exists');
      let length = 0;
      for (const name of index.columns) {
        const column = columns.find(({ key }) => key === name) ?? fail(400, 'column_unknown');
        if (column.status !== 'available') fail(400, 'column_not_available');
        length += column.type === 'integer' ? 2 : (column.size ?? Infinity);
      }
      if (length > INDEX_CHARACTERS) fail(400, 'column_index_invalid');
      indexes.push(index);
      return c.json(index, 202);
    })
    .get(`${TABLE}/:parts{columns|indexes}/:key`, (c) => {
      const { parts, key } = c.req.param();
      const part = table(c, 'tables.read')[parts].find((each) => each.key === key);
      return c.json(look(part ?? fail(404, parts === 'columns' ? 'column_not_found' : 'index_not_found')));
    });
}
