import type { ReactNode } from 'react';

import type { ArticleGroupsProps } from './ArticleGroups';
import ArticleRow from './ArticleRow';
import GroupedList from '../../../components/lists/GroupedList';
import NoMatchState from '../../../components/placeholders/NoMatchState';
import SkeletonList from '../../../components/placeholders/SkeletonList';
import NoticeCard from '../../../components/status/NoticeCard';
import { formatCount } from '../../../domain/text';
import { searchCachedArticles } from '../../../domain/wikiArticles';
import { useArticleSearch } from '../hooks/useArticleSearch';

interface Props extends ArticleGroupsProps {
  query: string;
}

export default function ArticleMatches({
  query,
  summaries,
  recentArticles,
  onRefresh,
}: Props): ReactNode {
  const search = useArticleSearch(query);
  const cachedIds = new Set(recentArticles.map(({ id }) => id));
  const matches = search.matches ?? searchCachedArticles(summaries, recentArticles, query);
  if (matches.length === 0 && !search.matches && !search.isUnavailable) {
    return <SkeletonList />;
  }
  const limitedSearchNotice = (
    <NoticeCard
      icon="cloud-offline"
      title="Searching this phone only"
      message="That covers titles and articles you’ve opened."
    />
  );
  return (
    <GroupedList
      groups={[{ title: formatCount(matches.length, 'article'), items: matches }]}
      renderItem={(article) => (
        <ArticleRow article={article} isCached={cachedIds.has(article.id)} />
      )}
      onRefresh={onRefresh}
      header={search.isUnavailable ? limitedSearchNotice : undefined}
      emptyState={<NoMatchState query={query} />}
    />
  );
}
