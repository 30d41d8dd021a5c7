import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { type DoubleTapGuard, useDoubleTapGuard } from './useDoubleTapGuard';
import { useMarkerEvents } from './useMarkerEvents';
import type { MarkerEventInput, MarkerRecord } from '../../../api/generated/schema';
import { useServices, useWorkspace } from '../../../context/AppContext';
import { formatAdvanceResult, splitEventBatches } from '../../../domain/markers/markerAdvance';
import { getNextPhase } from '../../../domain/markers/phases';
import { EMPTY_NOTE, type NoteContent } from '../../../domain/notes';
import { showWarningNotice } from '../../../hooks/notices';
import type { PendingOp } from '../../../sync/operations/operation';
import { isUnsent } from '../../../sync/queueItem';

export interface MarkerAdvance {
  /** Moves each marker that is not done by one phase. If it rejects, none has moved. */
  advanceMarkers: (markers: MarkerRecord[], note?: NoteContent) => Promise<void>;
  /** Describes the latest advance for as long as it can be undone. */
  undoMessage: string | undefined;
  undoAdvance: () => Promise<void>;
  /** Each advance is recorded in it. */
  tapGuard: DoubleTapGuard;
}

interface UndoableAdvance {
  message: string;
  operationIds: string[];
  note: NoteContent | undefined;
}

const UNDO_DELAY_MS = 5_000;

/** `restoreNote` gets back the note of an advance that is undone. */
export function useMarkerAdvance(
  projectId: string,
  restoreNote?: (note: NoteContent) => void,
): MarkerAdvance {
  const { haptics } = useServices();
  const { operations } = useWorkspace().syncEngine;
  const { createEvent, saveEvents } = useMarkerEvents(projectId);
  const [undoable, setUndoable] = useState<UndoableAdvance>();
  const tapGuard = useDoubleTapGuard();

  useEffect(() => {
    const timer = undoable && setTimeout(() => setUndoable(undefined), UNDO_DELAY_MS);
    return () => clearTimeout(timer);
  }, [undoable]);

  function undoOperations(operationIds: string[]): Promise<boolean[]> {
    return Promise.all(operationIds.map((id) => operations.undoItem(id)));
  }

  async function saveInBatches(events: MarkerEventInput[]): Promise<string[]> {
    const unsentMarkerIds = findUnsentMarkerIds(operations.store.getState().items);
    const operationIds: string[] = [];
    try {
      for (const batch of splitEventBatches(events, unsentMarkerIds)) {
        operationIds.push(await saveEvents(batch, UNDO_DELAY_MS));
      }
    } catch (error) {
      // A retry would otherwise advance the markers of the saved batches a second time.
      await undoOperations(operationIds);
      throw error;
    }
    return operationIds;
  }

  async function advanceMarkers(markers: MarkerRecord[], note?: NoteContent): Promise<void> {
    const events = markers.flatMap((marker) => {
      const nextPhase = getNextPhase(marker.phase);
      return nextPhase ? createEvent(marker, nextPhase, note ?? EMPTY_NOTE) : [];
    });
    const operationIds = await saveInBatches(events);
    const message = formatAdvanceResult(markers);
    tapGuard.recordTap();
    setUndoable({ message, operationIds, note });
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(message);
  }

  async function undoAdvance(): Promise<void> {
    const results = await undoOperations(undoable?.operationIds ?? []);
    setUndoable(undefined);
    if (results.includes(false)) {
      showWarningNotice('Too late to undo', 'A lead can step a marker back.');
    } else if (undoable?.note) {
      restoreNote?.(undoable.note);
    }
  }

  return {
    advanceMarkers,
    undoMessage: undoable?.message,
    undoAdvance,
    tapGuard,
  };
}

function findUnsentMarkerIds(pendingOps: PendingOp[]): Set<string> {
  return new Set(
    pendingOps
      .filter(isUnsent)
      .flatMap(({ content }) => (content.type === 'addMarker' ? content.payload.id : [])),
  );
}
