import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import MarkerRow from './components/MarkerRow';
import { getMarkerTargetProps } from './components/MarkerTarget';
import MarkerToolbar from './components/MarkerToolbar';
import SelectionBar from './components/SelectionBar';
import UndoBar from './components/UndoBar';
import { useMarkerAdvance } from './hooks/useMarkerAdvance';
import { useMarkerSelection } from './hooks/useMarkerSelection';
import ActionButton from '../../components/buttons/ActionButton';
import ProjectHeader from '../../components/layout/ProjectHeader';
import ScreenFrame from '../../components/layout/ScreenFrame';
import withProject from '../../components/layout/withProject';
import RecordList from '../../components/lists/RecordList';
import EmptyState from '../../components/placeholders/EmptyState';
import { filterByPhase, filterBySheet, NO_FILTER } from '../../domain/markers/markerFilters';
import { MarkerIndex } from '../../domain/markers/MarkerIndex';
import { countPhases } from '../../domain/markers/progress';
import { isPlaced } from '../../domain/plans/sheetPositions';
import { formatRfiName } from '../../domain/rfis/rfiLabels';
import type { ProjectScreenProps } from '../../navigation/routes';

function MarkerListScreen({ project }: ProjectScreenProps<'Markers'>): ReactNode {
  const navigation = useNavigation();
  const selection = useMarkerSelection(project.id);
  const advance = useMarkerAdvance(project.id);
  const [markerIndex] = useState(() => new MarkerIndex());
  const [filter, setFilter] = useState(NO_FILTER);
  const { counts, markers } = useMemo(() => {
    const matches = filterBySheet(
      markerIndex.searchMarkers(project.markers, filter.query),
      filter.sheet,
    );
    return { counts: countPhases(matches), markers: filterByPhase(matches, filter.phase) };
  }, [markerIndex, project.markers, filter]);
  const openRfis = project.rfis.filter((rfi) => rfi.status === 'open');
  const rfiNamesByMarkerId = new Map(openRfis.map((rfi) => [rfi.markerId, formatRfiName(rfi)]));

  function openPlan(): void {
    const filteredSheet = project.sheets.find(({ id }) => id === filter.sheet);
    const [marker] = markers;
    const sheetId = filteredSheet?.id ?? marker?.sheetId ?? undefined;
    const isOnlyMatch = filter.query.trim() !== '' && markers.length === 1;
    const focus =
      isOnlyMatch && marker && isPlaced(marker)
        ? { sheetId: marker.sheetId, x: marker.x, y: marker.y }
        : undefined;
    navigation.navigate('Plan', { projectId: project.id, sheetId, focus });
  }

  function selectAllMatches(): void {
    Keyboard.dismiss();
    selection.selectMarkers(markers);
  }

  const emptyState =
    project.markers.length === 0 ? (
      <EmptyState
        icon="location-outline"
        title="No markers yet"
        message="Markers appear once your office adds the devices for this job."
      >
        <ActionButton
          label="View plans"
          icon="map-outline"
          variant="secondary"
          onPress={openPlan}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon="search"
        tone="neutral"
        title="No matches"
        message="No marker fits this search and these filters."
      >
        <ActionButton
          label="Show all markers"
          variant="secondary"
          onPress={() => setFilter(NO_FILTER)}
        />
      </EmptyState>
    );

  return (
    <ScreenFrame>
      <ProjectHeader project={project} />
      <MarkerToolbar
        project={project}
        counts={counts}
        filter={filter}
        selection={selection}
        onFilterChange={setFilter}
        onSelectAll={selectAllMatches}
        onOpenPlan={openPlan}
      />
      <View style={styles.list}>
        <RecordList
          // A new filter starts at the top of its matches.
          key={JSON.stringify(filter)}
          data={markers}
          ListEmptyComponent={emptyState}
          renderItem={({ item: marker, index }) => (
            <MarkerRow
              {...getMarkerTargetProps(marker, selection)}
              openRfiName={rfiNamesByMarkerId.get(marker.id)}
              isFirst={index === 0}
              isLast={index === markers.length - 1}
            />
          )}
        />
        <UndoBar advance={advance} />
      </View>
      {selection.selectedIds && (
        <SelectionBar markers={project.markers} selection={selection} advance={advance} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});

export default withProject(MarkerListScreen);
