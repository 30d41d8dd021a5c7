import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { HttpClient } from '../api/httpClient';
import { useWorkspace } from '../context/AppContext';
import { useIsOnline } from '../hooks/useSyncState';

export interface CachedResource<Data> {
  data: Data | undefined;
  error: Error | null;
  /** Rejects if the request fails. */
  refetchData: () => Promise<unknown>;
}

/**
 * A server resource with an offline copy under `name`, which is also its query key. It is fetched
 * again when its screen gains focus, the app is foregrounded or the signal returns.
 */
export function useCachedResource<Data>(
  name: string,
  fetchData: (http: HttpClient, storedData: Data | null) => Promise<Data>,
): CachedResource<Data> {
  const { http, recordCache } = useWorkspace();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const persistedQuery = recordCache.getPersistedQuery<Data>(name);
  const { data: storedData } = useQuery(persistedQuery.options);
  const { data, error, refetch } = useQuery({
    queryKey: [name],
    async queryFn() {
      const fetchedData = await fetchData(http, await persistedQuery.loadData());
      // With full storage the data still shows; only its offline copy is missing.
      await persistedQuery.saveData(fetchedData).catch(() => undefined);
      return fetchedData;
    },
  });

  useEffect(() => {
    if (isFocused && isOnline) {
      void refetch({ cancelRefetch: false });
    }
  }, [isFocused, isOnline, refetch]);

  return {
    data: data ?? storedData ?? undefined,
    error,
    refetchData: () => refetch({ throwOnError: true }),
  };
}
