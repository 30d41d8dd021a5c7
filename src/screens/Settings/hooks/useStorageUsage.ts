import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices, useWorkspace } from '../../../context/AppContext';
import { measureStorageUsage, type StorageUsage } from '../../../sync/storageUsage';

/** Measures again whenever the screen gains focus. */
export function useStorageUsage(): UseQueryResult<StorageUsage> {
  const { fileStore } = useServices();
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ['storage-usage'],
    queryFn: () => measureStorageUsage(fileStore, workspace),
    enabled: useIsFocused(),
  });
}
