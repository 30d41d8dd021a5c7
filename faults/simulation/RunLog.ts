import type { FailureCode } from '../../src/api/RequestError';
import type { CollectionName } from '../../src/domain/projectData';
import type { Operation } from '../../src/sync/operations/operation';

/** The effect that an operation must have on one record. Null `fields` stand for a deletion. */
export interface RecordWrite {
  collection: CollectionName;
  id: string;
  fields: Record<string, unknown> | null;
}

export interface SavedOperation {
  id: string;
  type: Operation['type'];
  userId: string;
  /** Identifies one user on one phone. */
  queueName: string;
  writes: RecordWrite[];
}

/** What the users of a simulation did and saw, kept outside the app for comparison. */
export class RunLog {
  /** The operations that were shown as saved and not undone, in the order of saving. */
  readonly savedOperations: SavedOperation[] = [];
  /** The operations and uploads that the Sync screen listed as refused, by id. */
  readonly refusalCodes = new Map<string, FailureCode | null>();
  /** The SHA-256 of each captured file, by media id. */
  readonly mediaHashes = new Map<string, string>();
  readonly faultCounts: Record<string, number> = {};

  countFault(faultName: string) {
    this.faultCounts[faultName] = (this.faultCounts[faultName] ?? 0) + 1;
  }
}
