import { QueryClient } from '@tanstack/react-query';

import type { ProjectSummary } from '../api/generated/schema';
import type { ProjectData } from '../domain/projectData';
import type { FileStore } from '../services/fileStore';
import { decodeStoredValue, encodeStoredValue } from '../storage/storedValue';

export interface ProjectList {
  projects: ProjectSummary[];
  pulledAt: string;
}

/** A query whose data lives in one file. The data is null until it is first saved. */
export interface PersistedQuery<Data> {
  options: { queryKey: string[]; queryFn: () => Promise<Data | null>; staleTime: number };
  loadData(): Promise<Data | null>;
  /** Updates the query once the file is written. */
  saveData(data: Data): Promise<void>;
  deleteData(): Promise<void>;
}

/** The server's records on this phone: a TanStack Query cache backed by files that never expire. */
export class RecordCache {
  readonly queryClient = new QueryClient({
    defaultOptions: {
      // The app tracks connectivity itself, and a file is readable without it.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
    },
  });

  constructor(
    private readonly fileStore: FileStore,
    private readonly directory: string,
  ) {}

  getProjectListQuery(): PersistedQuery<ProjectList> {
    return this.getPersistedQuery('projects');
  }

  getProjectQuery(projectId: string): PersistedQuery<ProjectData> {
    return this.getPersistedQuery(`project-${projectId}`);
  }

  /** The listed projects that have been pulled. */
  async loadProjects(): Promise<ProjectData[]> {
    const summaries = (await this.getProjectListQuery().loadData())?.projects ?? [];
    const projects = await Promise.all(
      summaries.map(({ id }) => this.getProjectQuery(id).loadData()),
    );
    return projects.filter((project) => project !== null);
  }

  getPersistedQuery<Data>(name: string): PersistedQuery<Data> {
    const { fileStore, queryClient } = this;
    const path = `${this.directory}/${name}.json`;
    const queryKey = ['persisted', name];

    async function readData(): Promise<Data | null> {
      const text = await fileStore.readText(path);
      return text === null ? null : decodeStoredValue<Data>(text);
    }

    async function setData(data: Data | null): Promise<void> {
      // A read that began before the write would otherwise replace `data` with the old file.
      await loadData();
      queryClient.setQueryData(queryKey, data);
    }

    // An unreadable file counts as missing, since the server can supply its contents again.
    function loadData(): Promise<Data | null> {
      return queryClient.ensureQueryData(options).catch(() => null);
    }

    const options = { queryKey, queryFn: readData, staleTime: Infinity };
    return {
      options,
      loadData,
      async saveData(data) {
        await fileStore.writeFile(path, encodeStoredValue(data));
        await setData(data);
      },
      async deleteData() {
        await fileStore.deleteFile(path);
        await setData(null);
      },
    };
  }
}
