import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { searchWikiArticles } from '../../../api/endpoints/wiki';
import type { WikiArticleSummary } from '../../../api/generated/schema';
import { useWorkspace } from '../../../context/AppContext';
import { useIsOnline } from '../../../hooks/useSyncState';

interface ArticleSearch {
  /** Undefined until the server has answered. */
  matches: WikiArticleSummary[] | undefined;
  isUnavailable: boolean;
}

const DEBOUNCE_DELAY_MS = 250;

/** The server's full-text search. */
export function useArticleSearch(query: string): ArticleSearch {
  const { http } = useWorkspace();
  const isOnline = useIsOnline();
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const { data, isError } = useQuery({
    queryKey: ['wiki-search', debouncedQuery],
    queryFn: () => searchWikiArticles(http, debouncedQuery),
    enabled: isOnline,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const isUnavailable = isError || !isOnline;
  return { matches: isUnavailable ? undefined : data, isUnavailable };
}
