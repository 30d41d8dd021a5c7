import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MarkdownIt } from 'react-native-markdown-display';

import MarkdownBlock, { type TextRenderer } from './MarkdownBlock';
import { spacing } from '../../theme/tokens';

interface Props {
  text: string;
  /** Must keep its identity between renders, or every block remounts. */
  renderText?: TextRenderer;
}

interface BlockToken {
  level: number;
  map: [firstLineIndex: number, endLineIndex: number] | null;
}

const blockParser = MarkdownIt().disable(['inline', 'reference']);

function splitBlocks(text: string): string[] {
  const lines = text.split(/\r\n?|\n/);
  const tokens: BlockToken[] = blockParser.parse(text, {});
  return tokens.flatMap(({ level, map }) =>
    level === 0 && map ? [lines.slice(map[0], map[1]).join('\n').trimEnd()] : [],
  );
}

/** The library remounts all that it renders on each change, so each block is rendered on its own. */
export default function MarkdownText({ text, renderText }: Props): ReactNode {
  const blocks = useMemo(() => splitBlocks(text), [text]);
  return (
    <View style={styles.blocks}>
      {blocks.map((source, index) => (
        <MarkdownBlock key={index} source={source} renderText={renderText} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ blocks: { gap: spacing.medium } });
