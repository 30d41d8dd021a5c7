import type { ReactNode } from 'react';

import EmailPreview from './components/EmailPreview';
import RecipientList from './components/RecipientList';
import RefusedRfiScreen from './components/RefusedRfiScreen';
import { useEmailBlocker } from './hooks/useEmailBlocker';
import { useEmailDraft } from './hooks/useEmailDraft';
import { useEmailPreview } from './hooks/useEmailPreview';
import { useEmailSending } from './hooks/useEmailSending';
import ActionButton from '../../components/buttons/ActionButton';
import SectionLabel from '../../components/content/SectionLabel';
import BottomBar from '../../components/layout/BottomBar';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import withProject from '../../components/layout/withProject';
import NoticeCard from '../../components/status/NoticeCard';
import SyncChip from '../../components/status/SyncChip';
import { MAX_RECIPIENT_COUNT } from '../../domain/limits';
import { formatRecipients, getRecipientCountError } from '../../domain/rfis/recipients';
import { formatRfiName, isRfiNumbered } from '../../domain/rfis/rfiLabels';
import type { ProjectScreenProps } from '../../navigation/routes';

function RfiEmailScreen({ project, params: { rfiId } }: ProjectScreenProps<'RfiEmail'>): ReactNode {
  const { values, updateValues } = useEmailDraft(rfiId);
  const blocker = useEmailBlocker(project, rfiId);
  const preview = useEmailPreview(project, rfiId, blocker === null);
  const [sendEmail, isSending] = useEmailSending(rfiId, preview);
  const rfi = project.rfis.find(({ id }) => id === rfiId);
  if (!rfi) {
    return <RefusedRfiScreen />;
  }
  const earlierEmail = project.rfiEmails.find(({ id }) => id === values.emailId);
  const disabledReason =
    blocker?.title ??
    getRecipientCountError(values.recipients) ??
    (preview.isSuccess ? undefined : 'You can send once the preview loads.');
  return (
    <ScreenFrame>
      <ScreenHeader
        title={`Email ${isRfiNumbered(rfi) ? formatRfiName(rfi) : 'new RFI'}`}
        subtitle={`${values.recipients.length} of ${MAX_RECIPIENT_COUNT} recipients`}
      >
        {blocker && <SyncChip />}
      </ScreenHeader>
      <ScrollContent>
        <SectionLabel title={project.contacts.length > 0 ? 'Project contacts' : 'Recipients'} />
        <RecipientList contacts={project.contacts} rfiId={rfiId} />
        <SectionLabel title="Preview" />
        {blocker ? <NoticeCard {...blocker} /> : <EmailPreview preview={preview} />}
      </ScrollContent>
      {earlierEmail && !isSending ? (
        <BottomBar
          hint={`Your email to ${formatRecipients(earlierEmail.recipients, project.contacts)} already reached the server. The thread shows its status.`}
        >
          <ActionButton
            label="Start another email"
            variant="secondary"
            onPress={() => updateValues({ emailId: null, recipients: [] })}
          />
        </BottomBar>
      ) : (
        <BottomBar hint={disabledReason}>
          <ActionButton
            label="Send"
            icon="send"
            isDisabled={disabledReason !== undefined}
            isBusy={isSending}
            onPress={sendEmail}
          />
        </BottomBar>
      )}
    </ScreenFrame>
  );
}

export default withProject(RfiEmailScreen);
