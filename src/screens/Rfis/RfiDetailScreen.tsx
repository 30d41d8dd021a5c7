import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import RefusedRfiScreen from './components/RefusedRfiScreen';
import ResponseSheet from './components/ResponseSheet';
import RfiQuestion from './components/RfiQuestion';
import RfiStatusControl from './components/RfiStatusControl';
import RfiThread from './components/RfiThread';
import { useScrollToOwnEntry } from './hooks/useScrollToOwnEntry';
import ActionButton from '../../components/buttons/ActionButton';
import ButtonRow from '../../components/buttons/ButtonRow';
import BottomBar from '../../components/layout/BottomBar';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import withProject from '../../components/layout/withProject';
import { useCurrentUser } from '../../context/AppContext';
import { formatRfiName } from '../../domain/rfis/rfiLabels';
import { isSupervisor } from '../../domain/roles';
import type { ProjectScreenProps } from '../../navigation/routes';

function RfiDetailScreen({ project, params }: ProjectScreenProps<'RfiDetail'>): ReactNode {
  const navigation = useNavigation();
  const canEmail = isSupervisor(useCurrentUser());
  const [isResponding, setIsResponding] = useState(false);
  const scrollBindings = useScrollToOwnEntry(project, params.rfiId);
  const rfi = project.rfis.find(({ id }) => id === params.rfiId);
  if (!rfi) {
    return <RefusedRfiScreen />;
  }
  return (
    <ScreenFrame>
      <ScreenHeader title={formatRfiName(rfi)} subtitle={project.name}>
        <RfiStatusControl projectId={project.id} rfi={rfi} />
      </ScreenHeader>
      <ScrollContent {...scrollBindings}>
        <RfiQuestion project={project} rfi={rfi} />
        <RfiThread project={project} rfiId={rfi.id} />
      </ScrollContent>
      <BottomBar hint={canEmail ? null : 'Only a lead or PM can email an RFI.'}>
        <ButtonRow>
          <ActionButton
            label="Email"
            icon="mail-outline"
            variant="secondary"
            isDisabled={!canEmail}
            onPress={() => navigation.navigate('RfiEmail', params)}
          />
          <ActionButton label="Respond" icon="chatbubble" onPress={() => setIsResponding(true)} />
        </ButtonRow>
      </BottomBar>
      {isResponding && (
        <ResponseSheet
          projectId={project.id}
          rfiId={rfi.id}
          onClose={() => setIsResponding(false)}
        />
      )}
    </ScreenFrame>
  );
}

export default withProject(RfiDetailScreen);
