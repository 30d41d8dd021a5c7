import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import MemorySheet from './components/MemorySheet';
import type { MemoryRecord } from '../../api/generated/schema';
import ActionButton from '../../components/buttons/ActionButton';
import AppText from '../../components/content/AppText';
import BottomBar from '../../components/layout/BottomBar';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScreenHeader from '../../components/layout/ScreenHeader';
import GroupedList from '../../components/lists/GroupedList';
import EmptyState from '../../components/placeholders/EmptyState';
import LoadingState from '../../components/placeholders/LoadingState';
import { useCurrentUser } from '../../context/AppContext';
import { formatRelativeDay } from '../../domain/dates';
import { isSupervisor } from '../../domain/roles';
import { joinDetails } from '../../domain/text';
import { useCompanyMemory } from '../../query/useAssistant';
import { spacing } from '../../theme/tokens';

export default function CompanyMemoryScreen(): ReactNode {
  const user = useCurrentUser();
  const { data: memories, error, refetchData } = useCompanyMemory();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <ScreenFrame>
      <ScreenHeader title="Company memory" subtitle="What the assistant remembers" />
      {memories ? (
        <GroupedList
          groups={[
            { title: 'Standards', items: memories.filter(({ kind }) => kind === 'standard') },
            { title: 'AHJ notes', items: memories.filter(({ kind }) => kind === 'ahj_note') },
          ]}
          renderItem={renderMemory}
          onRefresh={refetchData}
          emptyState={
            <EmptyState
              icon="bookmark-outline"
              title="Nothing saved yet"
              message="A lead or PM can save how your company works and what local inspectors ask for."
            />
          }
        />
      ) : (
        <LoadingState error={error} onRetry={refetchData} />
      )}
      {isSupervisor(user) && (
        <BottomBar>
          <ActionButton
            icon="add"
            label="Add a standard or note"
            onPress={() => setIsAdding(true)}
          />
        </BottomBar>
      )}
      {isAdding && <MemorySheet draftKey="memory/new" onClose={() => setIsAdding(false)} />}
    </ScreenFrame>
  );
}

function renderMemory({ text, authorName, createdAt }: MemoryRecord): ReactNode {
  return (
    <View accessible tabIndex={0} style={styles.row}>
      <AppText selectable>{text}</AppText>
      <AppText variant="secondary">{joinDetails(authorName, formatRelativeDay(createdAt))}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.gutter, paddingVertical: spacing.medium },
});
