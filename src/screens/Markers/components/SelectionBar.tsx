import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import MixedAdvanceSheet from './MixedAdvanceSheet';
import type { MarkerRecord } from '../../../api/generated/schema';
import ActionButton from '../../../components/buttons/ActionButton';
import TextButton from '../../../components/buttons/TextButton';
import AppText from '../../../components/content/AppText';
import BottomBar from '../../../components/layout/BottomBar';
import {
  type AdvanceSummary,
  formatAdvanceTarget,
  hasMixedPhases,
  summarizeAdvance,
} from '../../../domain/markers/markerAdvance';
import { getPhaseLabel } from '../../../domain/markers/phases';
import { formatCount } from '../../../domain/text';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { maxFontScale } from '../../../theme/tokens';
import type { MarkerAdvance } from '../hooks/useMarkerAdvance';
import type { MarkerSelection } from '../hooks/useMarkerSelection';

interface Props {
  /** All of the project's markers, since a selection outlasts a change of filter or sheet. */
  markers: MarkerRecord[];
  selection: MarkerSelection;
  advance: MarkerAdvance;
}

export default function SelectionBar({ markers, selection, advance }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const selectedMarkers = markers.filter(({ id }) => selection.selectedIds?.has(id));
  const summary = summarizeAdvance(selectedMarkers);
  const [advanceSelection, isSaving] = useAsyncAction(async () => {
    await advance.advanceMarkers(selectedMarkers);
    selection.endSelection();
  });
  return (
    <BottomBar>
      <View style={styles.row}>
        <View aria-live="polite" style={styles.text}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={maxFontScale.control}>
            {formatCount(selectedMarkers.length, 'marker')} selected
          </AppText>
          <AppText variant="secondary" maxFontSizeMultiplier={maxFontScale.control}>
            {formatSelectionPhases(summary)}
          </AppText>
        </View>
        <TextButton
          label={selectedMarkers.length > 0 ? 'Clear' : 'Cancel'}
          onPress={selection.endSelection}
        />
      </View>
      <ActionButton
        label={summary.advancingCount > 0 ? `Advance ${formatAdvanceTarget(summary)}` : 'Advance'}
        icon="arrow-forward"
        isDisabled={summary.advancingCount === 0}
        isBusy={isSaving}
        onPress={hasMixedPhases(summary) ? () => setIsConfirming(true) : advanceSelection}
      />
      {isConfirming && (
        <MixedAdvanceSheet
          summary={summary}
          confirmButton={
            <ActionButton
              label={`Advance ${summary.advancingCount}`}
              isBusy={isSaving}
              onPress={advanceSelection}
            />
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </BottomBar>
  );
}

function formatSelectionPhases(summary: AdvanceSummary): string {
  const [step] = summary.steps;
  if (!step) {
    return summary.doneCount > 0 ? 'Already done' : 'Tap the ones you worked on';
  }
  return hasMixedPhases(summary)
    ? 'At different phases'
    : `All at ${getPhaseLabel(step.fromPhase)}`;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
