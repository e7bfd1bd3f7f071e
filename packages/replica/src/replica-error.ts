import type { RecordKind, RecordProblem } from '@carb-diary/core/records/record';

export type ReplicaProblem =
  | ({ code: 'invalid'; kind: RecordKind; id: string } & RecordProblem)
  | { code: 'limit'; limit: 'personsPerAccount' | 'recordBytes' | 'recordDepth'; max: number }
  /** Deleting a person is final: their id takes no more writes. */
  | { code: 'personDeleted'; personId: string }
  /** The database cannot be read or written: it is damaged, or the disk is full. */
  | { code: 'storage' }
  /** A newer app wrote this database. */
  | { code: 'newerDatabase' };

/** The only error that a replica rejects with. Nothing was changed. */
export class ReplicaError extends Error {
  readonly problem: ReplicaProblem;

  constructor(problem: ReplicaProblem, cause?: unknown) {
    super(problem.code === 'invalid' ? `invalid: ${problem.path} (${problem.rule})` : problem.code, {
      cause,
    });
    this.name = 'ReplicaError';
    this.problem = problem;
  }
}
