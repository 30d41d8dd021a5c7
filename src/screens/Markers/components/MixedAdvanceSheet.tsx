import type { ReactNode } from 'react';

import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import ListRow from '../../../components/ListRow';
import PhaseRing from '../../../components/PhaseRing';
import RowGroup from '../../../components/RowGroup';
import type { AdvanceSummary } from '../../../domain/markerAdvance';
import { getPhaseLabel } from '../../../domain/phases';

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
