import { useEffect } from 'react';

import type { ConversationDetail, QuestionInput } from '../../../api/generated/schema';
import { useServices } from '../../../context/AppContext';
import { type QuestionScope, STANDARD_SCOPE } from '../../../domain/assistant/questionScope';
import type { ProjectData } from '../../../domain/projectData';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useProject } from '../../../query/useProject';

export interface QuestionRequest {
  conversationId: string;
  question: QuestionInput;
}

interface QuestionDraft extends QuestionScope {
  text: string;
  /** Kept until the next edit, so that sending again after a lost response asks only once. */
  request: QuestionRequest | null;
}

export interface QuestionForm {
  text: string;
  /** Without a project or sheets that the phone no longer has. */
  scope: QuestionScope;
  project: ProjectData | undefined;
  updateForm: (fields: Partial<QuestionScope & { text: string }>) => void;
  prepareRequest: () => QuestionRequest;
  deleteDraft: () => Promise<void>;
}

/** The next question of a conversation; `detail` is undefined for a new one. */
export function useQuestionForm(detail: ConversationDetail | undefined): QuestionForm {
  const { generateId } = useServices();
  const conversationId = detail?.conversation.id;
  const { mode, projectId, sheetIds } = detail?.conversation ?? STANDARD_SCOPE;
  const { values, updateValues, deleteDraft } = useFormDraft<QuestionDraft>(
    `question/${conversationId ?? 'new'}`,
    { text: '', mode, projectId, sheetIds, request: null },
  );
  const { project } = useProject(values.projectId ?? '');
  const scope = {
    mode: values.mode,
    projectId: project?.id ?? null,
    sheetIds: values.sheetIds.filter((id) => project?.sheets.some((sheet) => sheet.id === id)),
  };

  // The socket can show that a question arrived although its response was lost.
  const isDelivered = detail?.messages.some(({ id }) => id === values.request?.question.id);
  useEffect(() => {
    if (isDelivered) {
      void deleteDraft();
    }
  }, [isDelivered, deleteDraft]);

  function prepareRequest(): QuestionRequest {
    const request = {
      conversationId: conversationId ?? values.request?.conversationId ?? generateId(),
      question: {
        id: values.request?.question.id ?? generateId(),
        answerId: values.request?.question.answerId ?? generateId(),
        text: values.text.trim(),
        ...(scope.mode === 'advanced' ? scope : STANDARD_SCOPE),
      },
    };
    updateValues({ request });
    return request;
  }

  return {
    text: values.text,
    scope,
    project,
    updateForm: (fields) => updateValues({ ...fields, request: null }),
    prepareRequest,
    deleteDraft,
  };
}
