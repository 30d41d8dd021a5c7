import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MarkerCluster } from './ClusterPin';
import ClusterSheet from './ClusterSheet';
import FilterRow from './FilterRow';
import PlanPins from './PlanPins';
import SelectionBar from './SelectionBar';
import UndoBar from './UndoBar';
import type { SheetRecord } from '../../../api/generated/schema';
import ActionButton from '../../../components/buttons/ActionButton';
import ButtonRow from '../../../components/buttons/ButtonRow';
import BottomBar from '../../../components/layout/BottomBar';
import PlanCanvas from '../../../components/plans/PlanCanvas';
import SheetPicker from '../../../components/plans/SheetPicker';
import { useCurrentUser } from '../../../context/AppContext';
import { listPlacedOnSheet } from '../../../domain/plans/sheetPositions';
import {
  calculateVisibleRegion,
  isPointInRegion,
  type Viewpoint,
} from '../../../domain/plans/zoom';
import type { ProjectData } from '../../../domain/projectData';
import { isSupervisor } from '../../../domain/roles';
import { getViewpoint, isNearMaxScale, setViewpoint, useZoom } from '../../../hooks/useZoom';
import { spacing } from '../../../theme/tokens';
import type { MarkerAdvance } from '../hooks/useMarkerAdvance';
import type { MarkerSelection } from '../hooks/useMarkerSelection';

export type PositionPurpose = 'rfi' | 'device';

interface Props {
  project: ProjectData;
  sheet: SheetRecord;
  initialViewpoint: Viewpoint | undefined;
  selection: MarkerSelection;
  advance: MarkerAdvance;
  onSheetChange: (sheetId: string) => void;
  onPickPosition: (purpose: PositionPurpose, viewpoint: Viewpoint) => void;
}

const CLUSTER_ZOOM_FACTOR = 3.4;

/** One sheet with its pins and actions. Give it the sheet's id as its `key`. */
export default function SheetView({
  project,
  sheet,
  initialViewpoint,
  selection,
  advance,
  onSheetChange,
  onPickPosition,
}: Props): ReactNode {
  const user = useCurrentUser();
  const [zoom, setFrame] = useZoom({ content: sheet, initialViewpoint, initialFit: 'cover' });
  const [openCluster, setOpenCluster] = useState<MarkerCluster>();

  const expandCluster = useCallback(
    (cluster: MarkerCluster) => {
      const [{ x, y }] = cluster;
      if (isNearMaxScale(zoom)) {
        setOpenCluster(cluster);
      } else {
        setViewpoint(
          zoom,
          { x, y, scale: getViewpoint(zoom).scale * CLUSTER_ZOOM_FACTOR },
          'animated',
        );
      }
    },
    [zoom],
  );

  // These buttons replace Advance, so the second half of a double tap on it would reach them.
  function pickPosition(purpose: PositionPurpose): void {
    advance.tapGuard.runUnlessRepeated(() => onPickPosition(purpose, getViewpoint(zoom)));
  }

  function selectVisibleMarkers(): void {
    const region = calculateVisibleRegion(getViewpoint(zoom), sheet, zoom.frame);
    const markers = listPlacedOnSheet(project.markers, sheet.id);
    selection.selectMarkers(markers.filter((marker) => isPointInRegion(marker, sheet, region)));
  }

  return (
    <>
      <View style={styles.toolbar}>
        <FilterRow
          selection={selection}
          selectAllLabel="Select all in view"
          onSelectAll={selectVisibleMarkers}
        >
          <SheetPicker sheets={project.sheets} value={sheet.id} onChange={onSheetChange} />
        </FilterRow>
      </View>
      <View style={styles.plan}>
        <PlanCanvas
          sheet={sheet}
          zoom={zoom}
          onFrameChange={setFrame}
          renderPins={(renderWindow) => (
            <PlanPins
              project={project}
              sheet={sheet}
              zoom={zoom}
              renderWindow={renderWindow}
              selection={selection}
              focus={initialViewpoint}
              onPressCluster={expandCluster}
            />
          )}
        />
        <UndoBar advance={advance} />
      </View>
      {selection.selectedIds ? (
        <SelectionBar markers={project.markers} selection={selection} advance={advance} />
      ) : (
        <BottomBar>
          <ButtonRow>
            <ActionButton
              label="Raise RFI"
              icon="flag-outline"
              variant="secondary"
              onPress={() => pickPosition('rfi')}
            />
            {isSupervisor(user) && (
              <ActionButton
                label="Add device"
                icon="add"
                variant="secondary"
                onPress={() => pickPosition('device')}
              />
            )}
          </ButtonRow>
        </BottomBar>
      )}
      {openCluster && (
        <ClusterSheet
          markers={openCluster}
          selection={selection}
          onClose={() => setOpenCluster(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.tight },
  plan: { flex: 1 },
});
