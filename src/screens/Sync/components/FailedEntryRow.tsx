import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFailureMessage } from '../../../api/errorMessages';
import ActionButton from '../../../components/buttons/ActionButton';
import ButtonRow from '../../../components/buttons/ButtonRow';
import AppIcon from '../../../components/content/AppIcon';
import ListRow from '../../../components/lists/ListRow';
import { useWorkspace } from '../../../context/AppContext';
import type { UnsentEntry } from '../../../sync/unsentEntries';
import { spacing } from '../../../theme/tokens';
import { useEntrySummary } from '../hooks/useEntrySummary';

interface Props {
  entry: UnsentEntry;
  onView: () => void;
}

export default function FailedEntryRow({ entry, onView }: Props): ReactNode {
  const queue = useWorkspace().syncEngine[entry.queueName];
  const { title } = useEntrySummary(entry);
  return (
    <>
      <ListRow
        title={title}
        subtitle={getFailureMessage(entry.failureCode)}
        leading={<AppIcon name="warning" color="warning" />}
      />
      <View style={styles.actions}>
        <ButtonRow>
          <ActionButton label="View" variant="secondary" onPress={onView} />
          <ActionButton
            label="Try again"
            variant="secondary"
            onPress={() => queue.retryItem(entry.id)}
          />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
