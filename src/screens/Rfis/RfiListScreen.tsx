import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import RfiCard from './components/RfiCard';
import type { RfiStatus } from '../../api/generated/schema';
import EmptyState from '../../components/EmptyState';
import FloatingButton from '../../components/FloatingButton';
import ListToolbar from '../../components/ListToolbar';
import ProjectHeader from '../../components/ProjectHeader';
import RecordList from '../../components/RecordList';
import ScreenFrame from '../../components/ScreenFrame';
import SegmentedControl from '../../components/SegmentedControl';
import withProject from '../../components/withProject';
import { RFI_STATUS_LABELS, RFI_STATUSES } from '../../domain/rfiLabels';
import { listNewestRfis } from '../../domain/rfiList';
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
