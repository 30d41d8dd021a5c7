import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ReportDocument, ReportSaveInput, WalkRecord } from '../../../api/generated/schema';
import { useWorkspace } from '../../../context/AppContext';
import type { ProjectData } from '../../../domain/projectData';
import { areReportsEqual } from '../../../domain/reports/reportConflicts';
import { buildManualReport, trimReport } from '../../../domain/reports/reportEditing';
import { listWalkMedia } from '../../../domain/walks/walks';
import { type FormDraft, useFormDraft } from '../../../hooks/useFormDraft';
import type { PendingOp } from '../../../sync/operations/operation';

interface DraftValues {
  document: ReportDocument;
  /** What the edit started from. Two phones can give different texts the same version number. */
  baseDocument: ReportDocument;
}

export interface ReportDraft extends FormDraft<DraftValues> {
  /** The walk's report or, until it has one, its photos under their location tags. */
  storedDocument: ReportDocument;
  /** The walk's report, if it is not what the user's edit started from. */
  conflictingReport: ReportDocument | null;
  /** The user has text that the walk's report lacks. */
  hasUnsavedEdits: boolean;
  saveReport: () => Promise<void>;
  discardEdits: () => Promise<void>;
}

type UnsentSave = ReportSaveInput & Pick<PendingOp, 'id' | 'status' | 'failureCode'>;

export function listUnsentSaves(items: PendingOp[], walkId: string): UnsentSave[] {
  return items.flatMap(({ id, status, failureCode, content }) =>
    content.type === 'saveWalkReport' && content.payload.walkId === walkId && status !== 'confirmed'
      ? [{ id, status, failureCode, ...content.payload.edit }]
      : [],
  );
}

/** The user's newest text of a report: the open draft, or else a save that the server lacks. */
export function useReportDraft(project: ProjectData, walk: WalkRecord): ReportDraft {
  const { syncEngine } = useWorkspace();
  const { id: projectId, walkMedia } = project;
  const { id: walkId, report } = walk;
  const items = useStore(syncEngine.operations.store, (state) => state.items);
  const unsentSaves = listUnsentSaves(items, walkId);
  const appliedIndex = unsentSaves.findLastIndex(
    ({ status, document }) => status === 'waiting' && report && areReportsEqual(document, report),
  );
  const unappliedSaves = unsentSaves.filter(
    ({ status }, index) => status === 'refused' || index > appliedIndex,
  );
  const storedDocument = useMemo(
    () => report ?? buildManualReport(listWalkMedia({ walkMedia }, walkId)),
    [report, walkId, walkMedia],
  );
  const initialDocument = unsentSaves.at(-1)?.document ?? storedDocument;
  const draft = useFormDraft<DraftValues>(`report/${walkId}`, {
    document: initialDocument,
    baseDocument: initialDocument,
  });
  const document = trimReport(draft.values.document);
  const hasUnsavedEdits = !report || !areReportsEqual(document, trimReport(report));
  const hasConflict =
    hasUnsavedEdits && report && !areReportsEqual(draft.values.baseDocument, report);

  async function discardEdits(): Promise<void> {
    await Promise.all(unappliedSaves.map(({ id }) => syncEngine.operations.discardItem(id)));
    await draft.deleteDraft();
  }

  // A save that the report shows may already be on the server, so the new one is queued behind it.
  async function saveReport(): Promise<void> {
    if (hasUnsavedEdits) {
      const edit = { baseVersion: walk.reportVersion, document };
      const payload = { walkId, edit, unsentBase: unsentSaves[appliedIndex]?.document };
      await syncEngine.saveOperation({ type: 'saveWalkReport', projectId, payload });
    }
    await discardEdits();
  }

  const conflictingReport = hasConflict ? report : null;
  return { ...draft, storedDocument, conflictingReport, hasUnsavedEdits, saveReport, discardEdits };
}
