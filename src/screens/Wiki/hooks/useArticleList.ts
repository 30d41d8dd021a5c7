import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { WikiArticleRecord, WikiArticleSummary } from '../../../api/generated/schema';
import { useWorkspace } from '../../../context/AppContext';
import { useIsOnline } from '../../../hooks/useSyncState';

interface ArticleList {
  /** Undefined if this phone has never had the list. */
  summaries: WikiArticleSummary[] | undefined;
  recentArticles: WikiArticleRecord[];
  isLoading: boolean;
  error: unknown;
  refreshList: () => Promise<unknown>;
}

/** Pulls the list each time the tab is shown or the signal returns. */
export function useArticleList(): ArticleList {
  const { wikiCache } = useWorkspace();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const storedList = useQuery(wikiCache.listQuery.options);
  const recentArticles = useQuery(wikiCache.recentQuery.options);
  const pulledList = useQuery({
    queryKey: ['wiki', 'list'],
    queryFn: () => wikiCache.pullList(),
    enabled: isFocused && isOnline,
  });
  return {
    summaries: pulledList.data ?? storedList.data ?? undefined,
    recentArticles: recentArticles.data ?? [],
    isLoading: storedList.isLoading || pulledList.isLoading,
    error: pulledList.error,
    refreshList: () => pulledList.refetch({ throwOnError: true }),
  };
}
