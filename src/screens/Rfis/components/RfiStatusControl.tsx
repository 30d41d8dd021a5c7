import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { RfiRecord, RfiStatus } from '../../../api/generated/schema';
import TouchTarget from '../../../components/buttons/TouchTarget';
import CheckCircle from '../../../components/forms/CheckCircle';
import BottomSheet from '../../../components/layout/BottomSheet';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import StatusChip from '../../../components/status/StatusChip';
import { useCurrentUser, useWorkspace } from '../../../context/AppContext';
import { RFI_STATUS_LABELS, RFI_STATUSES } from '../../../domain/rfis/rfiLabels';
import { isSupervisor } from '../../../domain/roles';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { Tone } from '../../../theme/tokens';

interface Props {
  projectId: string;
  rfi: RfiRecord;
}

const TONES: Record<RfiStatus, Tone> = { open: 'warning', answered: 'success', closed: 'neutral' };

const DESCRIPTIONS: Record<RfiStatus, string> = {
  open: 'Still needs an answer',
  answered: 'The answer is in',
  closed: 'Nothing left to do',
};

/** The status chip. For a lead or PM it opens the sheet that changes the status. */
export default function RfiStatusControl({ projectId, rfi }: Props): ReactNode {
  const user = useCurrentUser();
  const { syncEngine } = useWorkspace();
  const [isChoosing, setIsChoosing] = useState(false);
  const [saveStatus] = useAsyncAction(async (status: RfiStatus) => {
    if (status !== rfi.status) {
      const payload = { rfiId: rfi.id, status };
      await syncEngine.saveOperation({ type: 'setRfiStatus', projectId, payload });
    }
    setIsChoosing(false);
  });
  const chip = { label: RFI_STATUS_LABELS[rfi.status], tone: TONES[rfi.status] };
  if (!isSupervisor(user)) {
    return <StatusChip {...chip} />;
  }
  return (
    <>
      <TouchTarget
        label={`Change status, now ${chip.label}`}
        onPress={() => setIsChoosing(true)}
        style={styles.target}
      >
        <StatusChip {...chip} icon="chevron-down" />
      </TouchTarget>
      {isChoosing && (
        <BottomSheet title="Change status" onClose={() => setIsChoosing(false)}>
          <RowGroup>
            {RFI_STATUSES.map((status) => (
              <ListRow
                key={status}
                title={RFI_STATUS_LABELS[status]}
                subtitle={DESCRIPTIONS[status]}
                leading={<CheckCircle isChecked={status === rfi.status} />}
                isChecked={status === rfi.status}
                onPress={() => saveStatus(status)}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
});
