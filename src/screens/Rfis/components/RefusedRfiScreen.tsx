import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import ActionButton from '../../../components/buttons/ActionButton';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import ScrollContent from '../../../components/layout/ScrollContent';
import EmptyState from '../../../components/placeholders/EmptyState';

/** Nobody can delete an RFI, so one that disappears is a new one that the server refused. */
export default function RefusedRfiScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <ScreenHeader title="New RFI" />
      <ScrollContent>
        <EmptyState
          tone="warning"
          icon="warning-outline"
          title="RFI not sent"
          message="The server didn’t accept it. Sync has the reason and what you wrote."
        >
          <ActionButton label="Open Sync" onPress={() => navigation.navigate('Sync')} />
        </EmptyState>
      </ScrollContent>
    </ScreenFrame>
  );
}
