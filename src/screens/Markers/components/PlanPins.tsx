import { type ReactNode, useMemo } from 'react';

import ClusterPin, { type MarkerCluster } from './ClusterPin';
import MarkerPin from './MarkerPin';
import { getMarkerTargetProps } from './MarkerTarget';
import RfiPin from './RfiPin';
import type { SheetRecord } from '../../../api/generated/schema';
import { clusterPins } from '../../../domain/plans/pinClusters';
import { listPlacedOnSheet } from '../../../domain/plans/sheetPositions';
import { isPointInRegion, type Point, type RenderWindow } from '../../../domain/plans/zoom';
import type { ProjectData } from '../../../domain/projectData';
import type { Zoom } from '../../../hooks/useZoom';
import type { MarkerSelection } from '../hooks/useMarkerSelection';

interface Props {
  project: ProjectData;
  sheet: SheetRecord;
  zoom: Zoom;
  renderWindow: RenderWindow;
  selection: MarkerSelection;
  focus: Point | undefined;
  onPressCluster: (cluster: MarkerCluster) => void;
}

/** The markers and open RFIs of a sheet that are inside `renderWindow`. */
export default function PlanPins({
  project,
  sheet,
  zoom,
  renderWindow,
  selection,
  focus,
  onPressCluster,
}: Props): ReactNode {
  // The whole sheet is clustered, so that panning never regroups the pins.
  const clusters = useMemo(
    () => clusterPins(listPlacedOnSheet(project.markers, sheet.id), sheet, renderWindow.scale),
    [project.markers, sheet, renderWindow.scale],
  );
  const visibleClusters = clusters.filter((cluster) =>
    isPointInRegion(cluster[0], sheet, renderWindow),
  );
  const visibleRfis = listPlacedOnSheet(project.rfis, sheet.id).filter(
    (rfi) => rfi.status === 'open' && isPointInRegion(rfi, sheet, renderWindow),
  );

  function renderCluster(cluster: MarkerCluster): ReactNode {
    const [marker] = cluster;
    const isFocused = cluster.some(({ x, y }) => x === focus?.x && y === focus.y);
    if (cluster.length > 1) {
      const { selectedIds } = selection;
      const isHighlighted = selectedIds ? cluster.some(({ id }) => selectedIds.has(id)) : isFocused;
      return (
        <ClusterPin
          key={marker.id}
          zoom={zoom}
          cluster={cluster}
          isHighlighted={isHighlighted}
          onPress={onPressCluster}
        />
      );
    }
    return (
      <MarkerPin
        key={marker.id}
        {...getMarkerTargetProps(marker, selection)}
        zoom={zoom}
        point={marker}
        isFocused={isFocused}
      />
    );
  }

  return (
    <>
      {visibleClusters.map(renderCluster)}
      {visibleRfis.map((rfi) => (
        <RfiPin key={rfi.id} zoom={zoom} projectId={project.id} rfi={rfi} />
      ))}
    </>
  );
}
