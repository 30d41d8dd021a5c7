import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { WikiArticleRecord } from '../../../api/generated/schema';
import { useWorkspace } from '../../../context/AppContext';
import { useIsOnline } from '../../../hooks/useSyncState';

interface ViewedArticle {
  article: WikiArticleRecord | undefined;
  isLoading: boolean;
  error: unknown;
  reloadArticle: () => Promise<unknown>;
}

/** Shows this phone's copy until the server's arrives, and stores the article as recently viewed. */
export function useViewedArticle(articleId: string): ViewedArticle {
  const { wikiCache } = useWorkspace();
  const isOnline = useIsOnline();
  const recentArticles = useQuery(wikiCache.recentQuery.options);
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: ['wiki-article', articleId],
    queryFn: () => wikiCache.pullArticle(articleId),
    enabled: isOnline,
    gcTime: 0,
  });
  useEffect(() => void wikiCache.markArticleViewed(articleId), [wikiCache, articleId]);
  return {
    article: data ?? recentArticles.data?.find(({ id }) => id === articleId),
    isLoading: isLoading || recentArticles.isLoading,
    error,
    reloadArticle: refetch,
  };
}
