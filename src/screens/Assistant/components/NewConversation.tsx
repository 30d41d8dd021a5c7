import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ChatLayout from './ChatLayout';
import { createConversation } from '../../../api/endpoints/assistant';
import type { AssistantMode } from '../../../api/generated/schema';
import AppIcon, { type IconName } from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import SectionLabel from '../../../components/content/SectionLabel';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import ScrollContent from '../../../components/layout/ScrollContent';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { useWorkspace } from '../../../context/AppContext';
import { ConversationSync } from '../../../sync/ConversationSync';
import { spacing } from '../../../theme/tokens';
import { type QuestionRequest, useQuestionForm } from '../hooks/useQuestionForm';

interface Props {
  onCreated: (conversationId: string) => void;
}

interface Introduction {
  title: string;
  message: string;
  suggestions: { icon: IconName; text: string }[];
}

const INTRODUCTIONS: Record<AssistantMode, Introduction> = {
  standard: {
    title: 'What are you working on?',
    message: 'The assistant knows your company’s standards and searches the web for specs.',
    suggestions: [
      { icon: 'options-outline', text: 'Which DIP switches give me SLC address 37?' },
      { icon: 'book-outline', text: 'How far must a smoke detector be from a supply diffuser?' },
      { icon: 'flash-outline', text: 'How do I track down a ground fault?' },
    ],
  },
  advanced: {
    title: 'Ask about the plans',
    message: 'The assistant reads the sheets you pick and the job’s device list.',
    suggestions: [
      { icon: 'list-outline', text: 'How many devices of each type are on this job?' },
      { icon: 'map-outline', text: 'What do the notes on these sheets call for?' },
      { icon: 'construct-outline', text: 'Which devices are not trimmed yet?' },
    ],
  },
};

export default function NewConversation({ onCreated }: Props): ReactNode {
  const workspace = useWorkspace();
  const form = useQuestionForm(undefined);
  const { title, message, suggestions } = INTRODUCTIONS[form.scope.mode];

  async function startConversation({ conversationId, question }: QuestionRequest): Promise<void> {
    await createConversation(workspace.http, { id: conversationId });
    await new ConversationSync(workspace, conversationId).askQuestion(question);
    onCreated(conversationId);
  }

  return (
    <>
      <ScreenHeader title="New conversation" />
      <ChatLayout form={form} onAsk={startConversation}>
        <ScrollContent tabIndex={0} keyboardDismissMode="on-drag">
          <View style={styles.introduction}>
            <AppIcon name="sparkles" size={36} color="accentText" />
            <AppText role="heading" variant="title" style={styles.text}>
              {title}
            </AppText>
            <AppText color="textSubtle" style={styles.text}>
              {message} Check its figures before you build to them.
            </AppText>
          </View>
          {form.text === '' && (
            <>
              <SectionLabel title="Try asking" />
              <RowGroup>
                {suggestions.map(({ icon, text }) => (
                  <ListRow
                    key={text}
                    title={text}
                    leading={<AppIcon name={icon} color="textSubtle" />}
                    onPress={() => form.updateForm({ text })}
                  />
                ))}
              </RowGroup>
            </>
          )}
        </ScrollContent>
      </ChatLayout>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.gutter,
  },
  text: { textAlign: 'center' },
});
