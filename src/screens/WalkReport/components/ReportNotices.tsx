import { type ReactNode, useState } from 'react';

import type { WalkRecord } from '../../../api/generated/schema';
import ActionButton from '../../../components/buttons/ActionButton';
import ButtonRow from '../../../components/buttons/ButtonRow';
import ConfirmSheet from '../../../components/layout/ConfirmSheet';
import NoticeCard from '../../../components/status/NoticeCard';
import { getRecipientName, isReportReadOnly } from '../../../domain/reports/reportRules';
import type { ReportDraft } from '../hooks/useReportDraft';

interface Props {
  walk: WalkRecord;
  draft: ReportDraft;
  onEdit: () => void;
}

const EDIT_NOTICES = {
  draft: {
    title: 'You have unsaved edits',
    message: 'They are kept on this phone, and are not in the report yet.',
    action: 'Keep editing',
  },
  conflict: {
    title: 'This report has two versions',
    message: 'It changed while you were editing. Both texts are kept.',
    action: 'Compare',
  },
  readOnly: {
    title: 'Your edits are not in this report',
    message: 'It was sent before they were saved.',
    action: 'View my text',
  },
};

export default function ReportNotices({ walk, draft, onEdit }: Props): ReactNode {
  const [isDiscarding, setIsDiscarding] = useState(false);
  const recipientName = getRecipientName(walk);
  const editableNotice = draft.conflictingReport ? EDIT_NOTICES.conflict : EDIT_NOTICES.draft;
  const { title, message, action } = isReportReadOnly(walk)
    ? EDIT_NOTICES.readOnly
    : editableNotice;
  return (
    <>
      {walk.sendStatus === 'failed' && (
        <NoticeCard
          title="The report was not sent"
          message={`The email to ${recipientName} didn’t go through. Send it again, or tell your office.`}
        />
      )}
      {walk.sendStatus === 'unconfirmed' && (
        <NoticeCard
          title="The report may have been sent"
          message={`Ask ${recipientName} if it arrived before you send it again.`}
        />
      )}
      {draft.hasUnsavedEdits && (
        <NoticeCard title={title} message={message}>
          <ButtonRow>
            <ActionButton
              label="Discard mine"
              variant="onTint"
              onPress={() => setIsDiscarding(true)}
            />
            <ActionButton label={action} onPress={onEdit} />
          </ButtonRow>
        </NoticeCard>
      )}
      {isDiscarding && (
        <ConfirmSheet
          title="Discard your edits?"
          message="The report stays as you see it now. This can’t be undone."
          confirmLabel="Discard"
          onConfirm={draft.discardEdits}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}
