import type { ReactNode } from 'react';

import AppText from '../../../components/content/AppText';
import BottomSheet from '../../../components/layout/BottomSheet';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import PhaseRing from '../../../components/status/PhaseRing';
import type { AdvanceSummary } from '../../../domain/markers/markerAdvance';
import { getPhaseLabel } from '../../../domain/markers/phases';

interface Props {
  summary: AdvanceSummary;
  confirmButton: ReactNode;
  onClose: () => void;
}

export default function MixedAdvanceSheet({ summary, confirmButton, onClose }: Props): ReactNode {
  return (
    <BottomSheet title="Advance each one step?" onClose={onClose} footer={confirmButton}>
      <AppText color="textSubtle">These markers are at different phases.</AppText>
      <RowGroup>
        {summary.steps.map(({ fromPhase, toPhase, count }) => (
          <ListRow
            key={toPhase}
            leading={<PhaseRing phase={toPhase} />}
            title={`${count} to ${getPhaseLabel(toPhase)}`}
            subtitle={`From ${getPhaseLabel(fromPhase)}`}
          />
        ))}
        {summary.doneCount > 0 && (
          <ListRow
            leading={<PhaseRing phase="done" />}
            title={`${summary.doneCount} already done`}
            titleColor="textSubtle"
            subtitle="No change"
          />
        )}
      </RowGroup>
    </BottomSheet>
  );
}
