import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { MessageRecord } from '../../../api/generated/schema';
import TouchTarget from '../../../components/buttons/TouchTarget';
import AppIcon from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import ContentCard from '../../../components/layout/ContentCard';
import { formatCount } from '../../../domain/text';
import { useColorTokens } from '../../../theme/AppearanceProvider';
import { spacing } from '../../../theme/tokens';

interface Props {
  answer: MessageRecord;
  onExpand: () => void;
}

// Longer reasoning collapses when the answer starts, so that the answer fits on the screen.
const MAX_EXPANDED_LENGTH = 300;

export default function ThinkingPanel({ answer, onExpand }: Props): ReactNode {
  const colors = useColorTokens();
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const thinking = answer.thinking.trim();
  const isThinking = answer.status === 'streaming' && answer.text === '';
  const isExpanded = isExpandedByUser ?? (isThinking || thinking.length <= MAX_EXPANDED_LENGTH);
  const title = isThinking ? 'Thinking…' : formatDuration(answer.thinkingSeconds);

  function togglePanel(): void {
    setIsExpandedByUser(!isExpanded);
    if (!isExpanded) {
      onExpand();
    }
  }

  return (
    <ContentCard style={styles.card}>
      <TouchTarget
        label={title}
        aria-expanded={isExpanded}
        onPress={togglePanel}
        style={styles.header}
      >
        {isThinking ? (
          <ActivityIndicator aria-hidden color={colors.accentText} />
        ) : (
          <AppIcon name="sparkles" size={18} color="accentText" />
        )}
        <AppText variant="secondaryStrong" style={styles.title}>
          {title}
        </AppText>
        <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </TouchTarget>
      {isExpanded && thinking !== '' && (
        <AppText variant="secondary" selectable style={styles.thinking}>
          {thinking}
        </AppText>
      )}
    </ContentCard>
  );
}

function formatDuration(seconds: number | null): string {
  return seconds ? `Thought for ${formatCount(seconds, 'second')}` : 'Thinking';
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
  },
  title: { flex: 1 },
  thinking: { paddingHorizontal: spacing.medium, paddingBottom: spacing.medium },
});
