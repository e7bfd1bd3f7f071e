import { Hono } from 'hono';
import { checkId, checkRange, fail, inSeconds, stamps, uniqueId, type Project } from './project';
import { fold, permits, tableOf, writeRow } from './rows';

const MAX_OPERATIONS = 100;

export function transactionRoutes(project: Project) {
  const shown = ({ staged, ...model }) => ({ ...model, operations: staged.length });

  function pending(c) {
    const transaction = project.transactions.get(c.req.param('id')) ?? fail(404, 'transaction_not_found');
    if (transaction.status !== 'pending') fail(400, 'transaction_not_ready');
    if (transaction.expiresAt < inSeconds(0)) fail(410, 'transaction_expired');
    return transaction;
  }

  function stage(caller, operation) {
    const { action, rowId } = operation;
    if (!['create', 'update', 'upsert', 'delete'].includes(action)) fail(400, 'general_argument_invalid');
    const table = tableOf(project, operation);
    const row = table.rows.get(fold(checkId(rowId)));
    if (!row && (action === 'update' || action === 'delete')) fail(404, 'document_not_found');
    const needed = action !== 'upsert' ? action : row ? 'update' : 'create';
    if (!permits(caller, needed, table, row)) fail(401, 'user_unauthorized');
    return { ...operation, table, rowAtStaging: row };
  }

  /** A row that changed after it was staged is a conflict. One that changed before is not. */
  function apply({ action, table, rowId, data, rowAtStaging }, undo) {
    // As in Appwrite, an upsert looks for its id in the data alone.
    const id = action === 'upsert' ? (data.$id ?? uniqueId()) : rowId;
    const row = table.rows.get(fold(id));
    undo.push(() => (row ? table.rows.set(fold(id), row) : table.rows.delete(fold(id))));
    if (!row && (action === 'update' || action === 'delete')) fail(404, 'document_not_found');
    if (row && row !== rowAtStaging) fail(409, 'transaction_conflict');
    if (action === 'delete') table.rows.delete(fold(id));
    else writeRow(table, id, data, { mustBeNew: action === 'create' });
  }

  return new Hono()
    .post('/', (c) => {
      const expiresAt = inSeconds(checkRange(c.get('body').ttl ?? 300, 60, 3600));
      const transaction = { ...stamps(), $id: uniqueId(), status: 'pending', expiresAt, staged: [] };
      project.transactions.set(transaction.$id, transaction);
      return c.json(shown(transaction), 201);
    })
    .post('/:id/operations', (c) => {
      const transaction = pending(c);
      const { operations } = c.get('body');
      if (transaction.staged.length + operations.length > MAX_OPERATIONS)
        fail(400, 'transaction_limit_exceeded');
      transaction.staged.push(...operations.map((operation) => stage(c.get('caller'), operation)));
      return c.json(shown(transaction), 201);
    })
    .patch('/:id', (c) => {
      const transaction = pending(c);
      project.transactions.delete(transaction.$id);
      if (!c.get('body').commit) return c.json(shown({ ...transaction, status: 'failed' }));
      const undo = [];
      try {
        for (const operation of transaction.staged) apply(operation, undo);
      } catch (error) {
        for (const step of undo.reverse()) step();
        if (error.code === 409) fail(409, 'transaction_conflict');
        throw error;
      }
      project.usage.writes += transaction.staged.length;
      return c.json(shown({ ...transaction, status: 'committed' }));
    });
}
