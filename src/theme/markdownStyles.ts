import { Platform, StyleSheet } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { radius, spacing, typography } from './tokens';

const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** Keyed by the node types of react-native-markdown-display. */
export const useMarkdownStyles = createThemedStyles((colors) => {
  const code = { fontFamily: MONOSPACE_FONT, fontSize: 14, backgroundColor: colors.surfaceInset };
  const codeBlock = { ...code, padding: spacing.medium, borderRadius: radius.input };
  const cell = { flex: 1, paddingVertical: 10, paddingHorizontal: spacing.small };
  return {
    body: { ...typography.body, color: colors.text },
    paragraph: {},
    heading1: typography.heading,
    heading2: typography.heading,
    heading3: typography.bodyStrong,
    heading4: typography.bodyStrong,
    heading5: typography.bodyStrong,
    heading6: typography.bodyStrong,
    strong: { fontWeight: '600' },
    link: { color: colors.info, textDecorationLine: 'underline' },
    hr: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
    blockquote: {
      gap: spacing.small,
      paddingLeft: spacing.medium,
      borderLeftWidth: 3,
      borderColor: colors.border,
      color: colors.textSubtle,
    },
    bullet_list: { gap: spacing.tight },
    ordered_list: { gap: spacing.tight },
    list_item: { flexDirection: 'row', gap: spacing.tight },
    bullet_list_icon: { minWidth: 18 },
    bullet_list_content: { flex: 1, gap: spacing.tight },
    code_inline: code,
    code_block: codeBlock,
    fence: codeBlock,
    table: {
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    tableContent: { flexGrow: 1, flexDirection: 'column' },
    // The offset hides the first row's border behind the table's.
    thead: { marginTop: -StyleSheet.hairlineWidth, fontWeight: '600' },
    tr: {
      flexDirection: 'row',
      paddingHorizontal: spacing.small,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    th: cell,
    td: cell,
  };
});
