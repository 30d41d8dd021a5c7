import { memo, type ReactNode } from 'react';
import { ScrollView, Text, useWindowDimensions, View } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import AppText from './AppText';
import { useLinkOpener } from '../../hooks/useLinkOpener';
import { useMarkdownStyles } from '../../theme/markdownStyles';

/** Replaces a run of plain text, to link words in it for example. */
export type TextRenderer = (content: string) => ReactNode;

interface Props {
  source: string;
  renderText?: TextRenderer;
}

const MIN_COLUMN_WIDTH = 84;

// An image would make the phone request any address that the text names.
const parser = MarkdownIt().disable(['image', 'reference']);

function MarkdownBlock({ source, renderText }: Props): ReactNode {
  const styles = useMarkdownStyles();
  const openLink = useLinkOpener();
  const columnWidth = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;

  const rules: RenderRules = {
    textgroup: (node, children, [parent]) => (
      <AppText key={node.key} role={parent?.type.startsWith('heading') ? 'heading' : undefined}>
        {children}
      </AppText>
    ),
    text: (node, _children, parents, _styles, inheritedStyle) => (
      <Text key={node.key} style={inheritedStyle}>
        {renderText && parents.every((parent) => parent.type !== 'link')
          ? renderText(node.content)
          : node.content}
      </Text>
    ),
    link: (node, children) => (
      <Text key={node.key} role="link" onPress={() => openLink(node.attributes.href)}>
        {children}
      </Text>
    ),
    list_item: (node, children, [list]) => (
      <View key={node.key} style={styles.list_item}>
        <AppText color="textSubtle" style={styles.bullet_list_icon}>
          {list?.type === 'ordered_list'
            ? `${Number(list.attributes.start ?? 1) + node.index}.`
            : '•'}
        </AppText>
        <View style={styles.bullet_list_content}>{children}</View>
      </View>
    ),
    table(node, children) {
      const columnCount = node.children[0]?.children[0]?.children.length ?? 1;
      return (
        <ScrollView
          key={node.key}
          horizontal
          persistentScrollbar
          tabIndex={0}
          style={styles.table}
          contentContainerStyle={[styles.tableContent, { width: columnCount * columnWidth }]}
        >
          {children}
        </ScrollView>
      );
    },
  };

  return (
    <Markdown markdownit={parser} rules={rules} style={styles} mergeStyle={false}>
      {source}
    </Markdown>
  );
}

export default memo(MarkdownBlock);
