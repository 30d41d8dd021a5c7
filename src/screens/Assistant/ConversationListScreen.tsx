import { useNavigation } from '@react-navigation/native';
import { isToday, parseISO } from 'date-fns';
import { type ReactElement, type ReactNode, useState } from 'react';

import AssistantShortcuts from './components/AssistantShortcuts';
import ConversationRow from './components/ConversationRow';
import ConversationSheet from './components/ConversationSheet';
import type { ConversationRecord } from '../../api/generated/schema';
import FloatingButton from '../../components/buttons/FloatingButton';
import SearchField from '../../components/forms/SearchField';
import CompanyHeader from '../../components/layout/CompanyHeader';
import ScreenFrame from '../../components/layout/ScreenFrame';
import GroupedList from '../../components/lists/GroupedList';
import ListToolbar from '../../components/lists/ListToolbar';
import EmptyState from '../../components/placeholders/EmptyState';
import ErrorState from '../../components/placeholders/ErrorState';
import NoMatchState from '../../components/placeholders/NoMatchState';
import SkeletonList from '../../components/placeholders/SkeletonList';
import { containsAllWords } from '../../domain/text';
import { useAssistantAvailability, useConversationList } from '../../query/useAssistant';

export default function ConversationListScreen(): ReactNode {
  const navigation = useNavigation();
  const availability = useAssistantAvailability();
  const { data: conversations, error, refetchData } = useConversationList();
  const [query, setQuery] = useState('');
  const [editedConversation, setEditedConversation] = useState<ConversationRecord>();
  const matches = conversations?.filter(({ title }) => containsAllWords(title, query)) ?? [];
  const isSearching = query.trim() !== '';
  const shortcuts = <AssistantShortcuts availability={availability} />;

  // It renders nothing where the notice above the shortcuts already gives the cause.
  function renderEmptyState(): ReactElement | undefined {
    if (!conversations) {
      return availability === 'offline' ? undefined : (
        <ErrorState error={error} onRetry={refetchData} />
      );
    }
    if (isSearching) {
      return <NoMatchState query={query} />;
    }
    return availability === 'notConfigured' ? undefined : (
      <EmptyState
        icon="sparkles-outline"
        title="No conversations yet"
        message="Ask here or on the web. Only you can see your questions."
      />
    );
  }
  return (
    <ScreenFrame>
      <CompanyHeader title="Assistant" />
      {(matches.length > 0 || isSearching) && (
        <ListToolbar>
          <SearchField placeholder="Search conversations" value={query} onChangeText={setQuery} />
        </ListToolbar>
      )}
      {conversations || error ? (
        <GroupedList
          groups={[
            { title: 'Today', items: matches.filter(isFromToday) },
            { title: 'Earlier', items: matches.filter((match) => !isFromToday(match)) },
          ]}
          renderItem={(conversation) => (
            <ConversationRow conversation={conversation} onEdit={setEditedConversation} />
          )}
          header={isSearching ? undefined : shortcuts}
          emptyState={renderEmptyState()}
          onRefresh={refetchData}
        />
      ) : (
        <>
          <ListToolbar>{shortcuts}</ListToolbar>
          <SkeletonList />
        </>
      )}
      {availability !== 'notConfigured' && (
        <FloatingButton
          icon="sparkles"
          label="Ask a question"
          onPress={() => navigation.navigate('Chat', {})}
        />
      )}
      {editedConversation && (
        <ConversationSheet
          conversation={editedConversation}
          onClose={() => setEditedConversation(undefined)}
        />
      )}
    </ScreenFrame>
  );
}

function isFromToday(conversation: ConversationRecord): boolean {
  return isToday(parseISO(conversation.updatedAt));
}
