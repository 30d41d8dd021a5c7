import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { useEmailDraft } from './useEmailDraft';
import { sendRfiEmail } from '../../../api/endpoints/rfis';
import { getErrorMessage } from '../../../api/errorMessages';
import type { RfiEmailPreview } from '../../../api/generated/schema';
import { type FailureCode, getFailureCode } from '../../../api/RequestError';
import { useServices, useWorkspace } from '../../../context/AppContext';
import { hasAddress } from '../../../domain/rfis/recipients';
import { showSuccessNotice, showWarningNotice } from '../../../hooks/notices';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

const FAILURE_NOTICES: Partial<Record<FailureCode, [title: string, message: string]>> = {
  unreachable: ['No answer from the server', 'Tap Send again. The email won’t go out twice.'],
  validation_failed: ['Not sent', 'The server didn’t accept one of the addresses. Check them.'],
  version_conflict: ['Not sent', 'The thread just changed. Check the preview and send again.'],
};

/** The action sends the previewed email to the draft's recipients, and returns to the thread. */
export function useEmailSending(
  rfiId: string,
  preview: UseQueryResult<RfiEmailPreview>,
): [sendEmail: () => Promise<void>, isSending: boolean] {
  const navigation = useNavigation();
  const { generateId } = useServices();
  const { http, syncEngine } = useWorkspace();
  const { values, updateValues, deleteDraft } = useEmailDraft(rfiId);

  async function sendEmail(): Promise<void> {
    const { recipients } = values;
    const emailId = values.emailId ?? generateId();
    updateValues({ emailId });
    const request = { recipients, responseIds: preview.data?.responseIds };
    const email = await sendRfiEmail(http, rfiId, emailId, request);
    const hasSameRecipients =
      recipients.length === email.recipients.length &&
      recipients.every((address) => hasAddress(email.recipients, address));
    if (values.emailId && !hasSameRecipients) {
      showWarningNotice('Your earlier try got through', 'It used the recipients you had then.');
      return;
    }
    if (email.status === 'queued') {
      showSuccessNotice('Email queued');
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    await deleteDraft();
  }

  async function reportFailure(error: unknown): Promise<void> {
    const code = getFailureCode(error);
    const [title, message] = (code && FAILURE_NOTICES[code]) ?? [
      'Not sent',
      getErrorMessage(error),
    ];
    showWarningNotice(title, message);
    if (code === 'version_conflict') {
      await preview.refetch();
    }
  }

  return useAsyncAction(async () => {
    await sendEmail().catch(reportFailure);
    void syncEngine.pullChanges();
  });
}
