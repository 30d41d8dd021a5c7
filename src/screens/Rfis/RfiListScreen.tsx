import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import RfiCard from './components/RfiCard';
import type { RfiStatus } from '../../api/generated/schema';
import FloatingButton from '../../components/buttons/FloatingButton';
import SegmentedControl from '../../components/forms/SegmentedControl';
import ProjectHeader from '../../components/layout/ProjectHeader';
import ScreenFrame from '../../components/layout/ScreenFrame';
import withProject from '../../components/layout/withProject';
import ListToolbar from '../../components/lists/ListToolbar';
import RecordList from '../../components/lists/RecordList';
import EmptyState from '../../components/placeholders/EmptyState';
import { RFI_STATUS_LABELS, RFI_STATUSES } from '../../domain/rfis/rfiLabels';
import { listNewestRfis } from '../../domain/rfis/rfiList';
import type { ProjectScreenProps } from '../../navigation/routes';

const EMPTY_MESSAGES: Record<RfiStatus, string> = {
  open: 'When the site doesn’t match the plan, pin the spot and ask.',
  answered: 'An RFI shows here once a lead or PM marks it answered.',
  closed: 'An RFI shows here once a lead or PM closes it.',
};

function RfiListScreen({ project }: ProjectScreenProps<'RFIs'>): ReactNode {
  const navigation = useNavigation();
  const [status, setStatus] = useState<RfiStatus>('open');
  return (
    <ScreenFrame>
      <ProjectHeader project={project} />
      <ListToolbar>
        <SegmentedControl
          label="RFIs to show"
          value={status}
          onChange={setStatus}
          options={RFI_STATUSES.map((value) => ({
            value,
            label: `${RFI_STATUS_LABELS[value]} ${listNewestRfis(project.rfis, value).length}`,
          }))}
        />
      </ListToolbar>
      <RecordList
        key={status}
        data={listNewestRfis(project.rfis, status)}
        renderItem={({ item }) => <RfiCard project={project} rfi={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="help-circle-outline"
            title={`No ${status} RFIs`}
            message={EMPTY_MESSAGES[status]}
          />
        }
      />
      <FloatingButton
        icon="add"
        label="New RFI"
        onPress={() => navigation.navigate('NewRfi', { projectId: project.id })}
      />
    </ScreenFrame>
  );
}

export default withProject(RfiListScreen);
