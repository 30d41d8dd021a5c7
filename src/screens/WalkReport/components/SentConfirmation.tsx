import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { WalkRecord } from '../../../api/generated/schema';
import ActionButton from '../../../components/buttons/ActionButton';
import ButtonRow from '../../../components/buttons/ButtonRow';
import BottomBar from '../../../components/layout/BottomBar';
import ScrollContent from '../../../components/layout/ScrollContent';
import EmptyState from '../../../components/placeholders/EmptyState';
import { useServices } from '../../../context/AppContext';
import { getRecipientName } from '../../../domain/reports/reportRules';
import { formatWalkName } from '../../../domain/walks/walks';

interface Props {
  walk: WalkRecord;
  onViewReport: () => void;
}

export default function SentConfirmation({ walk, onViewReport }: Props): ReactNode {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const title = `Sent to ${getRecipientName(walk)}`;

  useEffect(() => {
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(title);
  }, [haptics, title]);

  return (
    <>
      <ScrollContent>
        <EmptyState
          icon="checkmark"
          tone="success"
          title={title}
          message={`${formatWalkName(walk)} went out by email, with a PDF copy.`}
        />
      </ScrollContent>
      <BottomBar>
        <ButtonRow>
          <ActionButton label="View report" variant="secondary" onPress={onViewReport} />
          <ActionButton label="Done" onPress={navigation.goBack} />
        </ButtonRow>
      </BottomBar>
    </>
  );
}
