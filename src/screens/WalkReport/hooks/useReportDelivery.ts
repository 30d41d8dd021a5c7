import { useRef, useState } from 'react';

import { listUnsentSaves } from './useReportDraft';
import { downloadFile } from '../../../api/endpoints/media';
import { buildReportPdfUrl, buildReportSendRequest, getWalk } from '../../../api/endpoints/walks';
import type { WalkRecord } from '../../../api/generated/schema';
import { sendOperationRequest } from '../../../api/operationRequest';
import { isRefusal, RequestError } from '../../../api/RequestError';
import { useServices, useWorkspace } from '../../../context/AppContext';
import { isReportReadOnly } from '../../../domain/reports/reportRules';
import { getWalkTitle } from '../../../domain/walks/walks';
import { showWarningNotice } from '../../../hooks/notices';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOnline } from '../../../hooks/useSyncState';

export interface ReportDelivery {
  sendReport: () => void;
  isSending: boolean;
  /** The user has tapped Send since this screen opened. */
  hasRequestedSend: boolean;
  shareReport: () => void;
  isSharing: boolean;
}

const MAX_FILE_NAME_LENGTH = 80;

/** The email and the PDF are made from the server's copy, so both wait for pending edits. */
export function useReportDelivery(walk: WalkRecord): ReportDelivery {
  const { fileStore, generateId, shareSheet } = useServices();
  const { http, syncEngine, viewedFiles } = useWorkspace();
  const isOnline = useIsOnline();
  const [hasRequestedSend, setHasRequestedSend] = useState(false);
  // Kept until a response arrives, so that a tap after a lost response is a replay.
  const operationIdRef = useRef<string>(undefined);

  async function flushEdits(): Promise<void> {
    const { operations } = syncEngine;
    if (listUnsentSaves(operations.store.getState().items, walk.id).length > 0) {
      await operations.flushItems();
    }
    const [unsentSave] = listUnsentSaves(operations.store.getState().items, walk.id);
    if (unsentSave) {
      const code = unsentSave.failureCode ?? 'unreachable';
      throw new RequestError(code, `operationId=${unsentSave.id} is not confirmed`);
    }
  }

  // The request may have arrived although its response did not.
  async function throwUnlessAccepted(error: unknown): Promise<void> {
    if (isRefusal(error) || !isReportReadOnly(await getWalk(http, walk.id))) {
      throw error;
    }
  }

  const [sendReport, isRequesting] = useAsyncAction(async () => {
    setHasRequestedSend(true);
    await flushEdits();
    operationIdRef.current ??= generateId();
    const request = buildReportSendRequest(walk.id, { reportVersion: walk.reportVersion });
    try {
      await sendOperationRequest(http, operationIdRef.current, request).catch(throwUnlessAccepted);
      operationIdRef.current = undefined;
    } finally {
      // After a refusal too: the server may have a newer version to show.
      await syncEngine.pullChanges();
    }
  }, 'Couldn’t send the report');

  const [shareReport, isSharing] = useAsyncAction(async () => {
    if (!isOnline) {
      showWarningNotice("You're offline", 'You can share the PDF when you have signal.');
      return;
    }
    await flushEdits();
    const title = getWalkTitle(walk);
    const fileName = title
      .replace(/[^\w-]+/g, ' ')
      .slice(0, MAX_FILE_NAME_LENGTH)
      .trim();
    const path = `${viewedFiles.directory}/${fileName || 'Walk report'}.pdf`;
    await fileStore.writeFile(path, await downloadFile(http, buildReportPdfUrl(walk.id)));
    const uri = await fileStore.getFileUri(path);
    if (!uri) {
      throw new RequestError('local_file_missing', `path=${path} does not exist`);
    }
    await shareSheet.sharePdf(uri, title);
  }, 'PDF not shared');

  const isSending = isRequesting || walk.sendStatus === 'sending';
  return { sendReport, isSending, hasRequestedSend, shareReport, isSharing };
}
