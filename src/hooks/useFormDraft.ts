import { useStore } from 'zustand';

import { useWorkspace } from '../context/AppContext';
import type { DraftStatus } from '../storage/draftStore';

export interface FormDraft<Values> {
  values: Values;
  /** Undefined until the user changes something. */
  status: DraftStatus | undefined;
  /** Unlike `values`, it includes the changes since the last render. */
  getLatestValues: () => Values;
  updateValues: (fields: Partial<Values>) => void;
  /** Call it after the form's operation is saved. */
  deleteDraft: () => Promise<void>;
}

/** Form state that survives leaving the screen, a restart and a pull. `key` identifies the form. */
export function useFormDraft<Values extends object>(
  key: string,
  initialValues: Values,
): FormDraft<Values> {
  const { draftStore } = useWorkspace();
  const draft = useStore(draftStore, (state) => state.drafts[key]);

  function getLatestValues(): Values {
    return (draftStore.getState().drafts[key]?.values ?? initialValues) as Values;
  }

  return {
    values: (draft?.values ?? initialValues) as Values,
    status: draft?.status,
    getLatestValues,
    updateValues(fields) {
      void draftStore.getState().saveDraft(key, { ...getLatestValues(), ...fields });
    },
    deleteDraft: () => draftStore.getState().deleteDraft(key),
  };
}
