import { LIMITS } from '@carb-diary/core/records/limits';
import { RECORD_FORMAT, RECORD_KINDS } from '@carb-diary/core/records/record';
import { ID_PATTERN, recordProblem } from '@carb-diary/core/records/record-schemas';
import { fitsDepth, isSizeLimit } from '@carb-diary/core/records/record-size';
import { entryKey, hasSeen, nameOf, versionId, type Entry, type Version } from '@carb-diary/core/sync/entry';
import {
  SYNC_LIMITS,
  type Cursor,
  type Refusal as ChangeRefusal,
  type SyncRequest,
} from '@carb-diary/core/sync/messages';
import { Refusal } from '../refusal';

// Every poll passes through the envelope's checks, where a schema would cost more than the sync itself.

type Fields = Record<string, unknown>;

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isCount(value: unknown): value is number {
  return Number.isSafeInteger(value) && (value as number) >= 0;
}

function isId(value: unknown): value is string {
  return typeof value === 'string' && ID_PATTERN.test(value);
}

function isInstant(value: unknown): boolean {
  return typeof value === 'string' && value.length === 24 && new Date(value).toJSON() === value;
}

function isWitness(value: unknown): boolean {
  return isObject(value) && isCount(value.seq) && typeof value.mark === 'string';
}

function isCursor(value: unknown): value is Cursor {
  if (!isObject(value) || !isCount(value.done)) return false;
  const { done, pass, witness } = value;
  if (witness !== undefined && !isWitness(witness)) return false;
  if (pass === null) return true;
  return (
    isObject(pass) &&
    isCount(pass.top) &&
    isCount(pass.before) &&
    done < pass.before &&
    pass.before <= pass.top
  );
}

function isCounters(value: unknown): boolean {
  return isObject(value) && Object.entries(value).every(([writer, count]) => isId(writer) && isCount(count));
}

function isLineage(value: unknown): boolean {
  if (!isObject(value) || !Array.isArray(value.origins) || !isObject(value.edits)) return false;
  return value.origins.every((id) => typeof id === 'string') && Object.values(value.edits).every(isCounters);
}

function isVersion(value: unknown): value is Version {
  if (!isObject(value)) return false;
  const { writer, counter, updatedAt, record, lineage } = value;
  return (
    isId(writer) &&
    isCount(counter) &&
    counter > 0 &&
    isInstant(updatedAt) &&
    (lineage === undefined || isLineage(lineage)) &&
    (record === null || isObject(record))
  );
}

/** Whether it has an entry's shape. `entryRefusal` then judges what it holds. */
export function isEntry(value: unknown): value is Entry {
  if (!isObject(value)) return false;
  const { kind, id, shared, seen, versions } = value;
  return (
    isId(kind) &&
    isId(id) &&
    typeof shared === 'boolean' &&
    isCounters(seen) &&
    Array.isArray(versions) &&
    versions.every(isVersion)
  );
}

/** A record lies in a version, in the list of versions, in its entry. */
const ENTRY_DEPTH = LIMITS.recordDepth + 3;

type RecordCheck = typeof recordProblem;

function invalid(path: string, rule: string): ChangeRefusal {
  return { reason: 'invalid', path, rule };
}

function versionRefusal(entry: Entry, version: Version, problemOf: RecordCheck): ChangeRefusal | null {
  const { record } = version;
  if (!hasSeen(entry, version)) return invalid('seen', 'covers');
  if (!record) return null;
  if (isCount(record.format) && record.format > RECORD_FORMAT) return { reason: 'serverTooOld' };
  const problem = problemOf(record);
  if (problem)
    return isSizeLimit(problem.rule) ? { reason: 'tooLarge' } : invalid(problem.path, problem.rule);
  if (entryKey(nameOf(record)) !== entryKey(entry)) return invalid('id', 'matches');
  return record.updatedAt === version.updatedAt ? null : invalid('updatedAt', 'matches');
}

export function entryRefusal(entry: Entry, problemOf: RecordCheck = recordProblem): ChangeRefusal | null {
  const { kind, shared, versions } = entry;
  if (!RECORD_KINDS.includes(kind)) return { reason: 'serverTooOld' };
  if (shared && kind !== 'food') return invalid('shared', 'oneOf');
  if (versions.length > SYNC_LIMITS.versions || !fitsDepth(entry, ENTRY_DEPTH)) return { reason: 'tooLarge' };
  if (kind === 'person' && versions.length === 0) return invalid('versions', 'min');
  if (new Set(versions.map(versionId)).size < versions.length) return invalid('versions', 'unique');
  for (const version of versions) {
    const refusal = versionRefusal(entry, version, problemOf);
    if (refusal) return refusal;
  }
  return null;
}

function need(field: string, holds: boolean): asserts holds {
  if (!holds) throw new Refusal('invalid-request', { field });
}

export function readSyncRequest(body: unknown): SyncRequest {
  const { format, accountId, epoch, cursors, changes } = isObject(body) ? body : ({} as Fields);
  need('format', isCount(format));
  // Before the rest, whose shape an older app may not have.
  if (format < RECORD_FORMAT) throw new Refusal('update-required');
  need('accountId', typeof accountId === 'string');
  need('epoch', epoch === null || typeof epoch === 'string');
  const { own, shared } = isObject(cursors) ? cursors : ({} as Fields);
  need('cursors', isCursor(own) && isCursor(shared));
  need('changes', Array.isArray(changes));
  if (changes.length > LIMITS.requestRecords) {
    throw new Refusal('too-large', { field: 'changes', limit: LIMITS.requestRecords });
  }
  need('changes', changes.every(isEntry));
  need('changes', new Set(changes.map(entryKey)).size === changes.length);
  return { format, accountId, epoch, cursors: { own, shared }, changes };
}
