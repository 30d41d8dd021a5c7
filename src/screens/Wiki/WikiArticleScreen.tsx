import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import ArticleContent from './components/ArticleContent';
import { useViewedArticle } from './hooks/useViewedArticle';
import { getFailureCode } from '../../api/RequestError';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import ErrorState from '../../components/placeholders/ErrorState';
import RemovedState from '../../components/placeholders/RemovedState';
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
        <RemovedState reason="Your office removed this article." />
      </ScreenFrame>
    );
  }
  if (!article) {
    return (
      <ScreenFrame>
        <ScreenHeader title="Wiki" />
        {isLoading ? (
          <SkeletonList />
        ) : (
          <ScrollContent>
            <ErrorState error={error} onRetry={reloadArticle} />
          </ScrollContent>
        )}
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
