import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { WikiArticleRecord } from '../../../api/generated/schema';
import AppText from '../../../components/content/AppText';
import HtmlDocument from '../../../components/content/HtmlDocument';
import { useActiveScheme } from '../../../theme/AppearanceProvider';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/tokens';
import { buildArticleDocument } from '../articleDocument';

interface Props {
  article: WikiArticleRecord;
}

export default function ArticleContent({ article }: Props): ReactNode {
  const styles = useStyles();
  const scheme = useActiveScheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <View style={styles.title}>
        <AppText role="heading" variant="title" numberOfLines={4}>
          {article.title}
        </AppText>
      </View>
      <HtmlDocument label="Article" html={buildArticleDocument(article.bodyHtml, scheme, bottom)} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.medium,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
