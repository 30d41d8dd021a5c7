import { useStatusPolling } from './useStatusPolling';
import { getWalk } from '../api/endpoints/walks';
import type { WalkRecord } from '../api/generated/schema';
import { useWorkspace } from '../context/AppContext';
import { isWalkProcessing } from '../domain/reports/reportRules';

/** A changed status is stored by a pull, so that the project's file stays the only copy. */
export function useWalkPolling(walk: WalkRecord): void {
  const { http, syncEngine } = useWorkspace();

  useStatusPolling(walk.id, isWalkProcessing(walk), async () => {
    const { status, sendStatus } = await getWalk(http, walk.id);
    if (status !== walk.status || sendStatus !== walk.sendStatus) {
      await syncEngine.pullChanges();
    }
  });
}
