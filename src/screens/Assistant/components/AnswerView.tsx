import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AnswerSources from './AnswerSources';
import RetryNotice from './RetryNotice';
import ThinkingPanel from './ThinkingPanel';
import type { MessageRecord } from '../../../api/generated/schema';
import TouchTarget from '../../../components/buttons/TouchTarget';
import AppIcon from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import MarkdownText from '../../../components/content/MarkdownText';
import { useServices } from '../../../context/AppContext';
import { spacing } from '../../../theme/tokens';

export interface AnswerActions {
  onRetry: (answer: MessageRecord, newAnswerId: string) => Promise<void>;
  /** Undefined for a user who may not add to the company's memory. */
  onSave: ((answer: MessageRecord) => void) | undefined;
}

interface Props extends AnswerActions {
  answer: MessageRecord;
  onExpandThinking: () => void;
}

const SAVE_LABEL = 'Save as a standard or AHJ note';

function AnswerView({ answer, onRetry, onSave, onExpandThinking }: Props): ReactNode {
  const { generateId } = useServices();
  // One id for every attempt, so that a retry whose response was lost can be repeated.
  const [newAnswerId] = useState(() => generateId());
  const { status, text, thinking } = answer;
  const retryAnswer = (): Promise<void> => onRetry(answer, newAnswerId);
  return (
    <View role="article" aria-label="Answer" style={styles.answer}>
      {(thinking.trim() !== '' || (status === 'streaming' && text === '')) && (
        <ThinkingPanel answer={answer} onExpand={onExpandThinking} />
      )}
      {text !== '' && <MarkdownText text={text} />}
      <AnswerSources answer={answer} />
      {status === 'stopped' && (
        <RetryNotice
          tone="neutral"
          icon="stop-circle-outline"
          title="You stopped this answer"
          onRetry={retryAnswer}
        />
      )}
      {status === 'failed' && (
        <RetryNotice
          title={text === '' ? 'The assistant couldn’t answer' : 'The answer was interrupted'}
          message={text === '' ? undefined : 'It’s incomplete, so don’t rely on it.'}
          onRetry={retryAnswer}
        />
      )}
      {status === 'done' && onSave && (
        <TouchTarget label={SAVE_LABEL} onPress={() => onSave(answer)} style={styles.saveButton}>
          <AppIcon name="bookmark-outline" size={18} color="textSubtle" />
          <AppText variant="secondaryStrong" color="textSubtle" style={styles.saveLabel}>
            {SAVE_LABEL}
          </AppText>
        </TouchTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: spacing.medium },
  saveButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginVertical: -spacing.small,
  },
  saveLabel: { flex: 1 },
});

export default memo(AnswerView);
