import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../../context/AppContext';
import { getStorageLevel, type StorageLevel } from '../../../domain/walks/walkCapture';

const CHECK_INTERVAL_MS = 5_000;

export function useStorageLevel(): StorageLevel {
  const { fileStore } = useServices();
  const { data } = useQuery({
    queryKey: ['storage-level'],
    queryFn: async () => getStorageLevel(await fileStore.getFreeByteCount()),
    refetchInterval: CHECK_INTERVAL_MS,
  });
  return data ?? 'sufficient';
}
