import type { ReactNode } from 'react';

import EmailCard from './EmailCard';
import ResponseCard from './ResponseCard';
import AppText from '../../../components/content/AppText';
import SectionLabel from '../../../components/content/SectionLabel';
import { useWorkspace } from '../../../context/AppContext';
import type { ProjectData } from '../../../domain/projectData';
import { isEmailEntry, listThreadEntries } from '../../../domain/rfis/rfiThread';
import { formatCount, joinDetails } from '../../../domain/text';
import { useStatusPolling } from '../../../query/useStatusPolling';

interface Props {
  project: ProjectData;
  rfiId: string;
}

export default function RfiThread({ project, rfiId }: Props): ReactNode {
  const { syncEngine } = useWorkspace();
  const entries = listThreadEntries(project, rfiId);
  const emails = entries.filter(isEmailEntry);
  const responseCount = entries.length - emails.length;
  const hasQueuedEmail = emails.some(({ status }) => status === 'queued');
  useStatusPolling(rfiId, hasQueuedEmail, syncEngine.pullChanges);

  const counts = joinDetails(
    responseCount > 0 && formatCount(responseCount, 'response'),
    emails.length > 0 && formatCount(emails.length, 'email'),
  );
  return (
    <>
      <SectionLabel title={counts || 'Responses'} />
      {entries.length === 0 && (
        <AppText color="textSubtle">No responses yet. A photo of the spot is a good start.</AppText>
      )}
      {entries.map((entry) =>
        isEmailEntry(entry) ? (
          <EmailCard
            key={entry.id}
            project={project}
            email={entry}
            isLatest={entry === emails.at(-1)}
          />
        ) : (
          <ResponseCard key={entry.id} projectId={project.id} response={entry} />
        ),
      )}
    </>
  );
}
