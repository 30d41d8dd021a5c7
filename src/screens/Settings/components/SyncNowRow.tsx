import type { ReactNode } from 'react';

import AppIcon from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import ListRow from '../../../components/lists/ListRow';
import { formatTimeOrDay } from '../../../domain/dates';
import { useSyncNow } from '../../../hooks/useSyncNow';
import { useProjectList } from '../../../query/useProjectList';

export default function SyncNowRow(): ReactNode {
  const pulledAt = useProjectList().data?.pulledAt;
  const [syncNow, isSyncing] = useSyncNow();
  const lastSync = pulledAt ? formatTimeOrDay(pulledAt) : 'Never';
  return (
    <ListRow
      title="Sync now"
      leading={<AppIcon name="sync" />}
      trailing={<AppText variant="secondary">{isSyncing ? 'Syncing…' : lastSync}</AppText>}
      onPress={syncNow}
    />
  );
}
