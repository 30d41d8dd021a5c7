import { createMutex } from '../storage/mutex';

/**
 * Each call resolves after a run of `task` that began after the call. Calls made during one run
 * share the next.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const runExclusively = createMutex();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= runExclusively(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
