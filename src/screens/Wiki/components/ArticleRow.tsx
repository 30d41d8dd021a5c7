import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { WikiArticleSummary } from '../../../api/generated/schema';
import AppIcon from '../../../components/content/AppIcon';
import ListRow from '../../../components/lists/ListRow';
import { formatDay } from '../../../domain/dates';
import { joinDetails } from '../../../domain/text';
import { useIsOnline } from '../../../hooks/useSyncState';

interface Props {
  article: WikiArticleSummary;
  isCached: boolean;
}

export default function ArticleRow({ article, isCached }: Props): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const needsSignal = !isCached && !isOnline;
  return (
    <ListRow
      title={article.title}
      subtitle={joinDetails(
        `Updated ${formatDay(article.updatedAt)}`,
        isCached && 'On this phone',
        needsSignal && 'Needs signal',
      )}
      leading={<AppIcon name={needsSignal ? 'cloud-offline-outline' : 'document-text-outline'} />}
      hasChevron
      onPress={() => navigation.navigate('WikiArticle', { articleId: article.id })}
    />
  );
}
