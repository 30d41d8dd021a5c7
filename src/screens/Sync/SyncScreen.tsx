import { type ReactNode, useState } from 'react';

import ConnectionNotice from './components/ConnectionNotice';
import EntrySheet from './components/EntrySheet';
import FailedEntryRow from './components/FailedEntryRow';
import WaitingEntryRow from './components/WaitingEntryRow';
import ActionButton from '../../components/buttons/ActionButton';
import BottomBar from '../../components/layout/BottomBar';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScreenHeader from '../../components/layout/ScreenHeader';
import GroupedList from '../../components/lists/GroupedList';
import EmptyState from '../../components/placeholders/EmptyState';
import { formatTimeOrDay } from '../../domain/dates';
import { formatByteCount, joinDetails } from '../../domain/text';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useUnsentEntries } from '../../hooks/useSyncState';
import { useProjectList } from '../../query/useProjectList';
import { needsAttention } from '../../sync/queueItem';
import type { UnsentEntry } from '../../sync/unsentEntries';

export default function SyncScreen(): ReactNode {
  const entries = useUnsentEntries();
  const pulledAt = useProjectList().data?.pulledAt;
  const [syncNow, isSyncing] = useSyncNow();
  const [viewedEntryId, setViewedEntryId] = useState<string | null>(null);
  const viewedEntry = entries.find(({ id }) => id === viewedEntryId);
  const waitingEntries = entries.filter((entry) => !needsAttention(entry));
  return (
    <ScreenFrame>
      <ScreenHeader
        title="Sync"
        subtitle={pulledAt ? `Last synced ${formatTimeOrDay(pulledAt)}` : 'Not synced yet'}
      />
      <GroupedList
        header={<ConnectionNotice />}
        groups={[
          { title: 'Needs attention', items: entries.filter(needsAttention) },
          { title: formatWaitingTitle(waitingEntries), items: waitingEntries },
        ]}
        renderItem={(entry) =>
          needsAttention(entry) ? (
            <FailedEntryRow entry={entry} onView={() => setViewedEntryId(entry.id)} />
          ) : (
            <WaitingEntryRow entry={entry} />
          )
        }
        emptyState={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title="Nothing waiting"
            message="Everything that you saved is on the server."
          />
        }
      />
      <BottomBar>
        <ActionButton
          label="Sync now"
          icon="sync"
          variant="secondary"
          isBusy={isSyncing}
          onPress={syncNow}
        />
      </BottomBar>
      {viewedEntry && <EntrySheet entry={viewedEntry} onClose={() => setViewedEntryId(null)} />}
    </ScreenFrame>
  );
}

function formatWaitingTitle(entries: UnsentEntry[]): string {
  const uploads = entries.filter((entry) => entry.queueName === 'uploads');
  const byteCount = uploads.reduce((sum, upload) => sum + upload.content.byteCount, 0);
  return joinDetails(`${entries.length} waiting`, byteCount > 0 && formatByteCount(byteCount));
}
