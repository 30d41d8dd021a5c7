import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices, useWorkspace } from '../../../context/AppContext';
import { getCurrentTimestamp } from '../../../domain/dates';
import type { ProjectData } from '../../../domain/projectData';
import { MIN_WALK_NARRATION_SECONDS } from '../../../domain/walks/walkCapture';
import { showWarningNotice } from '../../../hooks/notices';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useWalkRemoval } from '../../../hooks/useWalkRemoval';
import { saveWalkFinish } from '../../../sync/walkFinish';
import type { WalkSession } from '../session/WalkSession';

export type ExitAction = 'finish' | 'keep' | 'discard';

/** Leaves the screen only once all media is saved. Going back from a walk calls `onBack` instead. */
export function useWalkExit(
  project: ProjectData,
  session: WalkSession,
  onBack: () => void,
): [exitWalk: (action: ExitAction) => Promise<void>, isExiting: boolean] {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const workspace = useWorkspace();
  const { walkId, writer, narration } = session;
  const projectId = project.id;
  const { deleteWalk } = useWalkRemoval(project, walkId);
  const [completedAction, setCompletedAction] = useState<ExitAction | null>(null);
  const hasUnsavedMedia = useStore(writer.store, (state) => state.unsavedMedia.length > 0);
  const hasNarration = useStore(
    narration.store,
    (state) => state.status === 'recording' && state.elapsedSeconds >= MIN_WALK_NARRATION_SECONDS,
  );
  const isListed = project.walks.some(({ id, status }) => id === walkId && status === 'capturing');

  usePreventRemove((isListed || hasUnsavedMedia || hasNarration) && !completedAction, onBack);

  // Navigation has to follow the render that lifts the prevention.
  useEffect(() => {
    if (completedAction === 'finish') {
      navigation.dispatch(StackActions.replace('WalkReport', { projectId, walkId }));
    } else if (completedAction) {
      navigation.goBack();
    }
  }, [completedAction, navigation, projectId, walkId]);

  async function performAction(action: ExitAction): Promise<boolean> {
    const isSaved = await session.suspendCapture();
    if (action === 'discard') {
      await writer.discardFailedMedia();
      if (writer.isWalkStored) {
        await deleteWalk();
      }
      return true;
    }
    if (!isSaved) {
      showWarningNotice('Not saved', 'Free up some space on this phone, then try again.');
      return false;
    }
    return action === 'keep' || finishWalk();
  }

  async function finishWalk(): Promise<boolean> {
    const isFinished = await saveWalkFinish(workspace, projectId, walkId, getCurrentTimestamp());
    if (isFinished) {
      haptics.playSuccess();
    } else {
      showWarningNotice('Nothing to report yet', 'Take a photo or say what you see first.');
    }
    return isFinished;
  }

  const [exitWalk, isRunning] = useAsyncAction(async (action: ExitAction) => {
    let canLeave = false;
    try {
      canLeave = await performAction(action);
    } finally {
      if (canLeave) {
        setCompletedAction(action);
      } else {
        await session.resumeCapture();
      }
    }
  });

  return [exitWalk, isRunning || completedAction !== null];
}
