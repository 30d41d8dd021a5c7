import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import NewDeviceSheet from './components/NewDeviceSheet';
import SheetView, { type PositionPurpose } from './components/SheetView';
import { useMarkerAdvance } from './hooks/useMarkerAdvance';
import { useMarkerSelection } from './hooks/useMarkerSelection';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScreenHeader from '../../components/layout/ScreenHeader';
import withProject from '../../components/layout/withProject';
import NoPlansState from '../../components/plans/NoPlansState';
import PositionPicker from '../../components/plans/PositionPicker';
import SyncChip from '../../components/status/SyncChip';
import { READING_SCALE, selectSheet } from '../../domain/plans/sheets';
import type { ProjectScreenProps, SheetPosition } from '../../navigation/routes';

const PICKER_TEXTS: Record<PositionPurpose, { title: string; confirmLabel: string }> = {
  rfi: { title: 'Raise an RFI', confirmLabel: 'Raise RFI here' },
  device: { title: 'Add a device', confirmLabel: 'Add device here' },
};

function PlanScreen({
  project,
  params: { focus, ...params },
}: ProjectScreenProps<'Plan'>): ReactNode {
  const navigation = useNavigation();
  const selection = useMarkerSelection(project.id);
  const advance = useMarkerAdvance(project.id);
  const [sheetId, setSheetId] = useState(focus?.sheetId ?? params.sheetId);
  // The plan and the picker replace each other, and each opens where the other was.
  const [viewpoint, setViewpoint] = useState(focus && { ...focus, scale: READING_SCALE });
  const [positionPurpose, setPositionPurpose] = useState<PositionPurpose>();
  const [newDevicePosition, setNewDevicePosition] = useState<SheetPosition>();
  const sheet = selectSheet(project.sheets, sheetId);

  function confirmPosition(position: SheetPosition): void {
    setPositionPurpose(undefined);
    setSheetId(position.sheetId);
    setViewpoint({ ...position, scale: READING_SCALE });
    if (positionPurpose === 'rfi') {
      navigation.navigate('NewRfi', { projectId: project.id, position });
    } else {
      setNewDevicePosition(position);
    }
  }

  if (!sheet) {
    return (
      <ScreenFrame>
        <ScreenHeader title="Plans" subtitle={project.name} />
        <NoPlansState />
      </ScreenFrame>
    );
  }
  if (positionPurpose) {
    return (
      <PositionPicker
        {...PICKER_TEXTS[positionPurpose]}
        sheets={project.sheets}
        initialPosition={viewpoint}
        onConfirm={confirmPosition}
        onClose={() => setPositionPurpose(undefined)}
      />
    );
  }
  return (
    <ScreenFrame>
      <ScreenHeader title={sheet.sheetNumber} subtitle={sheet.title}>
        <SyncChip />
      </ScreenHeader>
      <SheetView
        key={sheet.id}
        project={project}
        sheet={sheet}
        initialViewpoint={viewpoint?.sheetId === sheet.id ? viewpoint : undefined}
        selection={selection}
        advance={advance}
        onSheetChange={setSheetId}
        onPickPosition={(purpose, currentViewpoint) => {
          setViewpoint({ ...currentViewpoint, sheetId: sheet.id });
          setPositionPurpose(purpose);
        }}
      />
      {newDevicePosition && (
        <NewDeviceSheet
          project={project}
          position={newDevicePosition}
          onClose={() => setNewDevicePosition(undefined)}
        />
      )}
    </ScreenFrame>
  );
}

export default withProject(PlanScreen);
