import { isDeepStrictEqual } from 'node:util';

import type { RecordWrite, SavedOperation } from './RunLog';
import type { CollectionName, ProjectData } from '../../src/domain/projectData';

interface ExpectedRecord {
  collection: CollectionName;
  isDeleted: boolean;
  /** A queue's writes apply in order. Between queues, any order is correct. */
  lastFieldsByQueue: Map<string, NonNullable<RecordWrite['fields']>>;
}

type ExpectedRecords = Map<string, ExpectedRecord>;

/** The state that the server must have after `operations`, by record id. */
export function buildExpectedRecords(operations: SavedOperation[]) {
  const records: ExpectedRecords = new Map();
  for (const { queueName, writes } of operations) {
    for (const { collection, id, fields } of writes) {
      const { isDeleted = false, lastFieldsByQueue = new Map() } = records.get(id) ?? {};
      lastFieldsByQueue.set(queueName, { ...lastFieldsByQueue.get(queueName), ...fields });
      records.set(id, { collection, isDeleted: isDeleted || !fields, lastFieldsByQueue });
    }
  }
  // Deleting a walk deletes its media.
  for (const record of records.values()) {
    const [walkId] = listAllowedValues(record, 'walkId');
    record.isDeleted ||= records.get(String(walkId))?.isDeleted ?? false;
  }
  return records;
}

/** Describes each record of `projects` that is missing, repeated or not as expected. */
export function listRecordMismatches(expectedRecords: ExpectedRecords, projects: ProjectData[]) {
  return [...expectedRecords].flatMap(([id, expected]) => {
    const name = `${expected.collection}/${id}`;
    const matches = projects.flatMap<Record<string, unknown>>((project) =>
      project[expected.collection].filter((record) => record.id === id),
    );
    if (matches.length !== (expected.isDeleted ? 0 : 1)) {
      return `${name} has count=${matches.length} with isDeleted=${expected.isDeleted}`;
    }
    return Object.entries(matches[0] ?? {}).flatMap(([fieldName, value]) => {
      const allowedValues = listAllowedValues(expected, fieldName);
      const isAllowed =
        allowedValues.length === 0 ||
        allowedValues.some((other) => isDeepStrictEqual(other, value));
      return isAllowed ? [] : `${name}.${fieldName}: ${JSON.stringify({ value, allowedValues })}`;
    });
  });
}

function listAllowedValues({ lastFieldsByQueue }: ExpectedRecord, fieldName: string) {
  return [...lastFieldsByQueue.values()]
    .filter((fields) => fieldName in fields)
    .map((fields) => fields[fieldName]);
}
