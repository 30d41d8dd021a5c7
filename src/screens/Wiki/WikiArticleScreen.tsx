import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import ArticleContent from './components/ArticleContent';
import { useViewedArticle } from './hooks/useViewedArticle';
import { getFailureCode } from '../../api/RequestError';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScreenHeader from '../../components/layout/ScreenHeader';
import EmptyState from '../../components/placeholders/EmptyState';
import ErrorState from '../../components/placeholders/ErrorState';
import SkeletonList from '../../components/placeholders/SkeletonList';
import StatusChip from '../../components/status/StatusChip';
import { formatDay } from '../../domain/dates';
import { useIsOnline } from '../../hooks/useSyncState';
import type { RootRoutes } from '../../navigation/routes';

type Props = NativeStackScreenProps<RootRoutes, 'WikiArticle'>;

export default function WikiArticleScreen({ route }: Props): ReactNode {
  const isOnline = useIsOnline();
  const { article, isLoading, error, reloadArticle } = useViewedArticle(route.params.articleId);
  if (getFailureCode(error) === 'not_found') {
    return (
      <ScreenFrame>
        <ScreenHeader title="Wiki" />
        <EmptyState
          icon="trash-outline"
          title="No longer here"
          message="Your office removed this article. Go back to see the rest."
        />
      </ScreenFrame>
    );
  }
  if (!article) {
    return (
      <ScreenFrame>
        <ScreenHeader title="Wiki" />
        {isLoading ? <SkeletonList /> : <ErrorState error={error} onRetry={reloadArticle} />}
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame>
      <ScreenHeader title="Wiki" subtitle={`Updated ${formatDay(article.updatedAt)}`}>
        {(!isOnline || error !== null) && <StatusChip label="Saved copy" icon="cloud-offline" />}
      </ScreenHeader>
      <ArticleContent article={article} />
    </ScreenFrame>
  );
}
