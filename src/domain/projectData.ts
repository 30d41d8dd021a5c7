import type { ProjectChanges, ProjectCollections, ProjectRecord } from '../api/generated/schema';

/** A project and all of its records. Collections are in no particular order. */
export interface ProjectData extends ProjectRecord, ProjectCollections {
  cursor: string;
}

export type CollectionName = keyof ProjectCollections;
type CollectionRecord<Name extends CollectionName> = ProjectCollections[Name][number];

/** Sorts a record that the server has not numbered yet after all that it has. */
export const PENDING_SEQUENCE = Number.MAX_SAFE_INTEGER;

export function isPendingRecord({ sequence }: { sequence: number }): boolean {
  return sequence === PENDING_SEQUENCE;
}

/** Builds a changed copy of a project. It copies each changed collection once, and no other. */
export class ProjectBuilder {
  private readonly base: ProjectData;
  private readonly indexes = new Map<CollectionName, Map<string, unknown>>();

  constructor(base: ProjectData) {
    this.base = base;
  }

  findRecord<Name extends CollectionName>(
    name: Name,
    id: string,
  ): CollectionRecord<Name> | undefined {
    return this.getIndex(name).get(id);
  }

  /** Keeps an existing record: the pull may bring the server's version before the response. */
  insertRecord<Name extends CollectionName>(name: Name, record: CollectionRecord<Name>): void {
    if (!this.findRecord(name, record.id)) {
      this.upsertRecord(name, record);
    }
  }

  upsertRecord<Name extends CollectionName>(name: Name, record: CollectionRecord<Name>): void {
    this.getIndex(name).set(record.id, record);
  }

  updateRecord<Name extends CollectionName>(
    name: Name,
    id: string,
    fields: Partial<CollectionRecord<Name>>,
  ): void {
    const record = this.findRecord(name, id);
    if (record) {
      this.upsertRecord(name, { ...record, ...fields });
    }
  }

  deleteRecord(name: CollectionName, id: string): void {
    this.getIndex(name).delete(id);
  }

  buildProject(): ProjectData {
    const collections = [...this.indexes].map(([name, index]) => [name, [...index.values()]]);
    return { ...this.base, ...Object.fromEntries(collections) };
  }

  private getIndex<Name extends CollectionName>(name: Name): Map<string, CollectionRecord<Name>> {
    if (!this.indexes.has(name)) {
      this.indexes.set(name, new Map(this.base[name].map((record) => [record.id, record])));
    }
    return this.indexes.get(name) as Map<string, CollectionRecord<Name>>;
  }
}

export function mergeProjectChanges(
  current: ProjectData | null,
  changes: ProjectChanges,
): ProjectData {
  const { cursor, project, collections, deletedIds } = changes;
  if (changes.isFullReload && project) {
    return { ...project, ...collections, cursor };
  }
  if (!current) {
    throw new Error(`Changes up to cursor=${cursor} have no project to apply to`);
  }
  const builder = new ProjectBuilder({ ...current, ...project, cursor });
  for (const name of Object.keys(collections) as CollectionName[]) {
    collections[name].forEach((record) => builder.upsertRecord(name, record));
    deletedIds[name]?.forEach((id) => builder.deleteRecord(name, id));
  }
  return builder.buildProject();
}

/** Oldest first, in the order that the server received them; pending records come last. */
export function sortBySequence<Item extends { sequence: number }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.sequence - second.sequence);
}
