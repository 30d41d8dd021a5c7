import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { EmailFailure, EmailStatus, RfiEmailRecord } from '../../../api/generated/schema';
import ActionButton from '../../../components/buttons/ActionButton';
import AppText from '../../../components/content/AppText';
import AuthorLine from '../../../components/content/AuthorLine';
import FieldError from '../../../components/forms/FieldError';
import ContentCard from '../../../components/layout/ContentCard';
import StatusChip, { type StatusChipProps } from '../../../components/status/StatusChip';
import { useCurrentUser } from '../../../context/AppContext';
import { formatDayAndTime } from '../../../domain/dates';
import type { ProjectData } from '../../../domain/projectData';
import { formatRecipients, hasAddress } from '../../../domain/rfis/recipients';
import { isSupervisor } from '../../../domain/roles';
import { useEmailDraft } from '../hooks/useEmailDraft';

interface Props {
  project: ProjectData;
  email: RfiEmailRecord;
  isLatest: boolean;
}

const CHIPS: Record<EmailStatus, StatusChipProps> = {
  queued: { label: 'Queued', tone: 'info', icon: 'time-outline' },
  sent: { label: 'Sent', tone: 'success', icon: 'checkmark' },
  failed: { label: 'Failed', tone: 'warning', icon: 'warning' },
};

const FAILURE_MESSAGES: Record<EmailFailure, string> = {
  not_sent: 'The email didn’t go out. Nobody got it.',
  recipients_refused: 'The mail server refused every address. Nobody got it.',
  may_have_been_sent: 'It may have gone out. Ask a recipient before you send it again.',
};

export default function EmailCard({ project, email, isLatest }: Props): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { updateValues } = useEmailDraft(email.rfiId);
  const { status, failure, recipients, refusedRecipients } = email;
  const acceptedRecipients = recipients.filter(
    (address) => !hasAddress(refusedRecipients, address),
  );
  const retryRecipients = status === 'failed' ? recipients : refusedRecipients;

  function openRetryForm(): void {
    updateValues({ recipients: retryRecipients, typedAddresses: retryRecipients, emailId: null });
    navigation.navigate('RfiEmail', { projectId: project.id, rfiId: email.rfiId });
  }

  return (
    <ContentCard>
      <AuthorLine name={email.userName} detail={formatDayAndTime(email.sentAt ?? email.createdAt)}>
        <StatusChip {...getChipProps(email)} />
      </AuthorLine>
      <AppText selectable>
        {status === 'sent'
          ? `Emailed to ${formatRecipients(acceptedRecipients, project.contacts)}`
          : `Email to ${formatRecipients(recipients, project.contacts)}`}
      </AppText>
      {status === 'failed' && failure && <FieldError message={FAILURE_MESSAGES[failure]} />}
      {status === 'sent' && refusedRecipients.length > 0 && (
        <FieldError message={`The mail server refused ${refusedRecipients.join(', ')}.`} />
      )}
      {isLatest && retryRecipients.length > 0 && isSupervisor(user) && (
        <ActionButton label="Email again" variant="secondary" onPress={openRetryForm} />
      )}
    </ContentCard>
  );
}

function getChipProps({ status, failure, refusedRecipients }: RfiEmailRecord): StatusChipProps {
  if (status === 'failed' && failure === 'may_have_been_sent') {
    return { ...CHIPS.failed, label: 'Unconfirmed' };
  }
  if (status === 'sent' && refusedRecipients.length > 0) {
    return { ...CHIPS.failed, label: 'Partly sent' };
  }
  return CHIPS[status];
}
