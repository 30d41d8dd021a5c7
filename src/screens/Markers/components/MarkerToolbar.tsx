import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import FilterRow from './FilterRow';
import PhaseCountTiles from './PhaseCountTiles';
import type { Phase, PhaseCounts } from '../../../api/generated/schema';
import ActionButton from '../../../components/buttons/ActionButton';
import TouchTarget from '../../../components/buttons/TouchTarget';
import FilterPill from '../../../components/forms/FilterPill';
import SearchField from '../../../components/forms/SearchField';
import ListToolbar from '../../../components/lists/ListToolbar';
import SheetPicker from '../../../components/plans/SheetPicker';
import { ALL_SHEETS, type MarkerFilter, UNPLACED } from '../../../domain/markers/markerFilters';
import type { ProjectData } from '../../../domain/projectData';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MIN_TARGET_SIZE, radius, spacing } from '../../../theme/tokens';
import type { MarkerSelection } from '../hooks/useMarkerSelection';

interface Props {
  project: ProjectData;
  counts: PhaseCounts;
  filter: MarkerFilter;
  selection: MarkerSelection;
  onFilterChange: (filter: MarkerFilter) => void;
  onSelectAll: () => void;
  onOpenPlan: () => void;
}

const EXTRA_SHEET_OPTIONS = [
  { value: ALL_SHEETS, label: 'All sheets' },
  { value: UNPLACED, label: 'Not on a plan' },
];

export default function MarkerToolbar({
  project,
  counts,
  filter,
  selection,
  onFilterChange,
  onSelectAll,
  onOpenPlan,
}: Props): ReactNode {
  const styles = useStyles();
  // With the keyboard open, the counts would leave a small phone no room for the matches.
  const isTyping = useKeyboardState((state) => state.isVisible);
  const notStartedLabel = `Not started ${counts.notStarted}`;

  function togglePhase(phase: Phase | null): void {
    onFilterChange({ ...filter, phase: phase === filter.phase ? 'any' : phase });
  }

  return (
    <ListToolbar>
      {!isTyping && (
        <PhaseCountTiles counts={counts} activePhase={filter.phase} onToggle={togglePhase} />
      )}
      {project.markers.length > 0 && (
        <View style={styles.controls}>
          <View style={styles.searchRow}>
            <View style={styles.search}>
              <SearchField
                placeholder="Label, room or circuit"
                value={filter.query}
                onChangeText={(query) => onFilterChange({ ...filter, query })}
              />
            </View>
            <ActionButton
              label="Plan"
              icon="map-outline"
              variant="secondary"
              onPress={onOpenPlan}
              style={styles.planButton}
            />
          </View>
          <FilterRow selection={selection} selectAllLabel="Select all" onSelectAll={onSelectAll}>
            <SheetPicker
              sheets={project.sheets}
              extraOptions={EXTRA_SHEET_OPTIONS}
              value={filter.sheet}
              onChange={(sheet) => onFilterChange({ ...filter, sheet })}
            />
            <TouchTarget
              role="checkbox"
              label={notStartedLabel}
              aria-checked={filter.phase === null}
              onPress={() => togglePhase(null)}
            >
              <FilterPill label={notStartedLabel} isActive={filter.phase === null} />
            </TouchTarget>
          </FilterRow>
        </View>
      )}
    </ListToolbar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { gap: spacing.small, marginTop: spacing.tight },
  searchRow: { flexDirection: 'row', gap: spacing.small },
  search: { flex: 1 },
  planButton: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.medium,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
}));
