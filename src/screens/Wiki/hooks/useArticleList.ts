import { useQuery } from '@tanstack/react-query';

import type { WikiArticleRecord, WikiArticleSummary } from '../../../api/generated/schema';
import { useWorkspace } from '../../../context/AppContext';
import { type CachedResource, useCachedResource } from '../../../query/useCachedResource';

interface ArticleList extends CachedResource<WikiArticleSummary[]> {
  recentArticles: WikiArticleRecord[];
}

export function useArticleList(): ArticleList {
  const { wikiCache } = useWorkspace();
  const summaries = useCachedResource('wiki-list', () => wikiCache.pullList());
  const { data: recentArticles } = useQuery(wikiCache.recentQuery.options);

  return { ...summaries, recentArticles: recentArticles ?? [] };
}
