import { type ReactElement, type ReactNode, useRef } from 'react';
import { FlatList, View } from 'react-native';

import AnswerView, { type AnswerActions } from './AnswerView';
import type { MessageRecord } from '../../../api/generated/schema';
import IconButton from '../../../components/buttons/IconButton';
import AppText from '../../../components/content/AppText';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { FLOATING_SHADOW, MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';
import { useAutoScroll } from '../hooks/useAutoScroll';

interface Props extends AnswerActions {
  messages: MessageRecord[];
  footer: ReactElement | null | undefined;
}

export default function MessageList({ messages, footer, onRetry, onSave }: Props): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlatList>(null);
  const { isScrolledUp, scrollToEnd, pauseScrolling, listProps } = useAutoScroll(
    listRef,
    messages.length,
  );
  return (
    <View style={styles.container}>
      <FlatList
        {...listProps}
        ref={listRef}
        data={messages}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={footer}
        renderItem={({ item }) =>
          item.role === 'user' ? (
            <View style={styles.question}>
              <AppText selectable color="background">
                {item.text}
              </AppText>
            </View>
          ) : (
            <AnswerView
              answer={item}
              onRetry={onRetry}
              onSave={onSave}
              onExpandThinking={pauseScrolling}
            />
          )
        }
      />
      {isScrolledUp && (
        <IconButton
          icon="arrow-down"
          label="Jump to the latest"
          onPress={scrollToEnd}
          style={styles.scrollButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  content: { gap: spacing.medium, padding: spacing.gutter, paddingTop: spacing.tight },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
    borderBottomRightRadius: spacing.tight,
    backgroundColor: colors.text,
  },
  scrollButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.medium,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.surfaceInset,
    boxShadow: FLOATING_SHADOW,
  },
}));
