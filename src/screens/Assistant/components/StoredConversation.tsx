import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import ChatLayout from './ChatLayout';
import MemorySheet from './MemorySheet';
import MessageList from './MessageList';
import RetryNotice from './RetryNotice';
import type { MessageRecord } from '../../../api/generated/schema';
import { getFailureCode } from '../../../api/RequestError';
import IconButton from '../../../components/buttons/IconButton';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import LoadingState from '../../../components/placeholders/LoadingState';
import RemovedState from '../../../components/placeholders/RemovedState';
import { useCurrentUser } from '../../../context/AppContext';
import { findStreamingAnswer } from '../../../domain/assistant/answerStream';
import { listSavableLines } from '../../../domain/assistant/companyMemory';
import { isSupervisor } from '../../../domain/roles';
import { useConversation } from '../../../query/useConversation';
import { spacing } from '../../../theme/tokens';
import { useQuestionForm } from '../hooks/useQuestionForm';

interface Props {
  conversationId: string;
  onStartNew: () => void;
}

export default function StoredConversation({ conversationId, onStartNew }: Props): ReactNode {
  const user = useCurrentUser();
  const { detail, fetchError, refetchConversation, conversationSync } =
    useConversation(conversationId);
  const form = useQuestionForm(detail);
  const [answerToSave, setAnswerToSave] = useState<MessageRecord>();
  const retryAnswer = useCallback(
    (answer: MessageRecord, newAnswerId: string) =>
      conversationSync.retryAnswer(answer, newAnswerId),
    [conversationSync],
  );

  if (!detail) {
    return (
      <>
        <ScreenHeader title="Conversation" />
        <ConversationPlaceholder error={fetchError} onRetry={refetchConversation} />
      </>
    );
  }
  const streamingAnswer = findStreamingAnswer(detail.messages);
  return (
    <>
      <ScreenHeader title={detail.conversation.title}>
        <IconButton
          icon="create-outline"
          label="New conversation"
          onPress={onStartNew}
          style={styles.headerButton}
        />
      </ScreenHeader>
      <ChatLayout
        form={form}
        onAsk={({ question }) => conversationSync.askQuestion(question)}
        onStop={streamingAnswer && (() => conversationSync.stopAnswer(streamingAnswer))}
      >
        <MessageList
          messages={detail.messages}
          onRetry={retryAnswer}
          onSave={isSupervisor(user) ? setAnswerToSave : undefined}
          footer={
            streamingAnswer &&
            fetchError && (
              <RetryNotice
                title="The connection dropped"
                message="The rest of the answer loads when it’s back."
                onRetry={refetchConversation}
              />
            )
          }
        />
      </ChatLayout>
      {answerToSave && (
        <MemorySheet
          draftKey={`memory/${answerToSave.id}`}
          lines={listSavableLines(answerToSave.text)}
          onClose={() => setAnswerToSave(undefined)}
        />
      )}
    </>
  );
}

function ConversationPlaceholder({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => Promise<unknown>;
}): ReactNode {
  if (getFailureCode(error) === 'not_found') {
    return <RemovedState reason="This conversation was deleted." />;
  }
  return <LoadingState error={error} onRetry={onRetry} />;
}

const styles = StyleSheet.create({ headerButton: { marginRight: -spacing.medium } });
