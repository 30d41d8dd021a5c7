import { type ReactNode, useState } from 'react';

import ActionButton from '../../../components/buttons/ActionButton';
import ButtonRow from '../../../components/buttons/ButtonRow';
import AppIcon from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import BottomSheet from '../../../components/layout/BottomSheet';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import type { ExitAction } from '../hooks/useWalkExit';

interface Props {
  onSelect: (action: ExitAction) => void;
  onClose: () => void;
}

export default function LeaveSheet({ onSelect, onClose }: Props): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function selectAction(action: ExitAction): void {
    onClose();
    onSelect(action);
  }

  if (isConfirmingDiscard) {
    const footer = (
      <ButtonRow>
        <ActionButton label="Keep walking" variant="secondary" onPress={onClose} />
        <ActionButton label="Discard walk" onPress={() => selectAction('discard')} />
      </ButtonRow>
    );
    return (
      <BottomSheet title="Discard this walk?" onClose={onClose} footer={footer}>
        <AppText>Its photos and narration will be deleted. This can’t be undone.</AppText>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title="Leave this walk?"
      onClose={onClose}
      footer={<ActionButton label="Keep walking" variant="secondary" onPress={onClose} />}
    >
      <RowGroup>
        <ListRow
          title="Finish now"
          subtitle="Get the report"
          leading={<AppIcon name="checkmark-circle-outline" />}
          onPress={() => selectAction('finish')}
        />
        <ListRow
          title="Save for later"
          subtitle="Resume it from Walks"
          leading={<AppIcon name="pause-circle-outline" />}
          onPress={() => selectAction('keep')}
        />
        <ListRow
          title="Discard walk"
          titleColor="accentText"
          leading={<AppIcon name="trash-outline" color="accentText" />}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </RowGroup>
    </BottomSheet>
  );
}
