import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import WalkCard from './components/WalkCard';
import ActionButton from '../../components/buttons/ActionButton';
import FloatingButton from '../../components/buttons/FloatingButton';
import SectionLabel from '../../components/content/SectionLabel';
import ProjectHeader from '../../components/layout/ProjectHeader';
import ScreenFrame from '../../components/layout/ScreenFrame';
import withProject from '../../components/layout/withProject';
import RecordList from '../../components/lists/RecordList';
import EmptyState from '../../components/placeholders/EmptyState';
import { useCurrentUser } from '../../context/AppContext';
import { buildWalkListRows } from '../../domain/walks/walkList';
import type { ProjectScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

function WalkListScreen({ project }: ProjectScreenProps<'Walks'>): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { walks, walkMedia } = project;
  const rows = useMemo(
    () => buildWalkListRows({ walks, walkMedia }, user.id),
    [walks, walkMedia, user.id],
  );

  const startAction = {
    icon: 'camera',
    label: 'Start walk',
    onPress: () => navigation.navigate('WalkCapture', { projectId: project.id }),
  } as const;
  return (
    <ScreenFrame>
      <ProjectHeader project={project} />
      <RecordList
        data={rows}
        renderItem={({ item: row }) => (
          <View style={!row.groupTitle && styles.followingRow}>
            {row.groupTitle && <SectionLabel title={row.groupTitle} isInList />}
            <WalkCard project={project} row={row} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="camera-outline"
            title="No walks yet"
            message="Walk the job, take photos and say what you see. It becomes a report for the PM."
          >
            <ActionButton {...startAction} />
          </EmptyState>
        }
      />
      {rows.length > 0 && <FloatingButton {...startAction} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  followingRow: { paddingTop: spacing.medium },
});

export default withProject(WalkListScreen);
