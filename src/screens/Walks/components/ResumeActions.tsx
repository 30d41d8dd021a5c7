import type { ReactNode } from 'react';

import ActionButton from '../../../components/buttons/ActionButton';
import ButtonRow from '../../../components/buttons/ButtonRow';
import { useWorkspace } from '../../../context/AppContext';
import type { ProjectData } from '../../../domain/projectData';
import { getLastCaptureTimestamp, type WalkListRow } from '../../../domain/walks/walkList';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useWalkRemoval } from '../../../hooks/useWalkRemoval';
import { saveWalkFinish } from '../../../sync/walkFinish';

interface Props {
  project: ProjectData;
  row: WalkListRow;
  onResume: () => void;
}

export default function ResumeActions({ project, row, onResume }: Props): ReactNode {
  const { walk, walkMedia } = row;
  const workspace = useWorkspace();
  const { deleteWalk } = useWalkRemoval(project, walk.id);
  const isEmpty = walkMedia.length === 0;
  const [closeWalk, isClosing] = useAsyncAction(() =>
    isEmpty
      ? deleteWalk()
      : saveWalkFinish(workspace, project.id, walk.id, getLastCaptureTimestamp(walk, walkMedia)),
  );
  return (
    <ButtonRow>
      <ActionButton label="Resume" icon="play" variant="secondary" onPress={onResume} />
      <ActionButton
        label={isEmpty ? 'Discard' : 'Finish'}
        icon={isEmpty ? 'trash-outline' : 'checkmark'}
        variant="secondary"
        isBusy={isClosing}
        onPress={closeWalk}
      />
    </ButtonRow>
  );
}
