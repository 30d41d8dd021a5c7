import { useEffect, useState } from 'react';

import { useAppContext, useWorkspace } from '../../../context/AppContext';
import type { ProjectData } from '../../../domain/projectData';
import { listWalkMedia, sumNarrationSeconds } from '../../../domain/walks/walks';
import { WalkSession } from '../session/WalkSession';

interface Sensors {
  shouldRecord: boolean;
  shouldTrackPosition: boolean;
}

/** Creates the screen's session, and connects it to the phone for as long as it is mounted. */
export function useWalkSession(
  project: ProjectData,
  walkId: string | undefined,
  { shouldRecord, shouldTrackPosition }: Sensors,
): WalkSession {
  const { services, sessionStore } = useAppContext();
  const { appLifecycle, positionTracker, wakeLock } = services;
  const workspace = useWorkspace();
  const [session] = useState(() => {
    const narrationSeconds = walkId ? sumNarrationSeconds(listWalkMedia(project, walkId)) : 0;
    const dependencies = { services, workspace, projectId: project.id };
    return new WalkSession(dependencies, walkId, narrationSeconds);
  });

  // Media whose save failed gets a last attempt.
  useEffect(() => () => void session.writer.flushMedia(), [session]);

  useEffect(() => wakeLock.acquireLock(), [wakeLock]);

  useEffect(() => {
    sessionStore.setState({ isCapturingWalk: true });
    return () => sessionStore.setState({ isCapturingWalk: false });
  }, [sessionStore]);

  useEffect(() => {
    if (shouldRecord) {
      void session.updateNarration({ isRequested: true });
      return () => void session.updateNarration({ isRequested: false });
    }
  }, [session, shouldRecord]);

  // The microphone keeps working in the `inactive` state, such as under Control Center.
  useEffect(
    () =>
      appLifecycle.subscribe(
        (state) => void session.updateNarration({ isInForeground: state !== 'background' }),
      ),
    [appLifecycle, session],
  );

  useEffect(() => {
    if (shouldTrackPosition) {
      return positionTracker.subscribe((fix) => session.setPosition(fix));
    }
  }, [positionTracker, session, shouldTrackPosition]);

  return session;
}
