import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import MarkerActions from './components/MarkerActions';
import MarkerOverview from './components/MarkerOverview';
import MarkerTimeline from './components/MarkerTimeline';
import NoteSheet from './components/NoteSheet';
import RollbackSheet from './components/RollbackSheet';
import UndoBar from './components/UndoBar';
import { useMarkerAdvance } from './hooks/useMarkerAdvance';
import ActionButton from '../../components/buttons/ActionButton';
import ButtonRow from '../../components/buttons/ButtonRow';
import SectionLabel from '../../components/content/SectionLabel';
import BottomBar from '../../components/layout/BottomBar';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import withProject from '../../components/layout/withProject';
import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import RemovedRecordScreen from '../../components/placeholders/RemovedRecordScreen';
import PositionPicker from '../../components/plans/PositionPicker';
import SyncChip from '../../components/status/SyncChip';
import { useWorkspace } from '../../context/AppContext';
import { listTimelineEvents } from '../../domain/markers/markerEvents';
import { EMPTY_NOTE } from '../../domain/notes';
import { isPlaced } from '../../domain/plans/sheetPositions';
import { joinDetails } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormDraft } from '../../hooks/useFormDraft';
import type { ProjectScreenProps, SheetPosition } from '../../navigation/routes';

function MarkerDetailScreen({
  project,
  params: { projectId, markerId },
}: ProjectScreenProps<'MarkerDetail'>): ReactNode {
  const { syncEngine } = useWorkspace();
  const noteDraft = useFormDraft(`marker-note/${markerId}`, EMPTY_NOTE);
  const advance = useMarkerAdvance(projectId, noteDraft.updateValues);
  const [openForm, setOpenForm] = useState<'note' | 'rollback' | 'position'>();
  const marker = project.markers.find(({ id }) => id === markerId);
  const events = useMemo(
    () => listTimelineEvents(project.markerEvents, markerId),
    [project.markerEvents, markerId],
  );
  const [advanceMarkers] = useAsyncAction(advance.advanceMarkers);

  function closeForm(): void {
    // A form's button lies over "Advance phase", which a double tap on it would otherwise press.
    advance.tapGuard.recordTap();
    setOpenForm(undefined);
  }

  async function savePosition(position: SheetPosition): Promise<void> {
    await syncEngine.saveOperation({
      type: 'setMarkerPosition',
      projectId,
      payload: { markerId, position },
    });
    closeForm();
  }

  if (!marker) {
    return <RemovedRecordScreen title="Marker" />;
  }
  if (openForm === 'position') {
    return (
      <PositionPicker
        title={marker.label}
        confirmLabel="Put pin here"
        sheets={project.sheets}
        initialSheetId={marker.sheetId ?? undefined}
        initialPosition={isPlaced(marker) ? marker : undefined}
        onConfirm={savePosition}
        onClose={closeForm}
      />
    );
  }

  const isDone = marker.phase === 'done';
  return (
    <ScreenFrame>
      <ScreenHeader title={marker.label} subtitle={joinDetails(marker.deviceType, marker.location)}>
        <SyncChip />
      </ScreenHeader>
      <View style={styles.body}>
        <ScrollContent>
          <MarkerOverview project={project} marker={marker} />
          <MarkerActions
            projectId={projectId}
            marker={marker}
            onMovePin={() => setOpenForm('position')}
            onRollBack={() => setOpenForm('rollback')}
          />
          <SectionLabel title="Timeline" />
          <MarkerTimeline events={events} />
          <SectionLabel title="Device" />
          <RowGroup>
            <ListRow
              title={marker.label}
              subtitle={joinDetails(marker.deviceType, marker.location, marker.circuit)}
            />
          </RowGroup>
        </ScrollContent>
        <UndoBar advance={advance} />
      </View>
      <BottomBar hint={isDone ? 'Done and locked. Only a lead can step it back.' : null}>
        <ButtonRow>
          <ActionButton
            label="Note"
            icon="camera-outline"
            variant="secondary"
            onPress={() => setOpenForm('note')}
          />
          <ActionButton
            label="Advance phase"
            icon={isDone ? 'lock-closed' : 'arrow-forward'}
            isDisabled={isDone}
            onPress={() => advance.tapGuard.runUnlessRepeated(() => advanceMarkers([marker]))}
          />
        </ButtonRow>
      </BottomBar>
      {openForm === 'note' && (
        <NoteSheet
          projectId={projectId}
          marker={marker}
          draft={noteDraft}
          advance={advance}
          onClose={closeForm}
        />
      )}
      {openForm === 'rollback' && (
        <RollbackSheet projectId={projectId} marker={marker} onClose={closeForm} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});

export default withProject(MarkerDetailScreen);
