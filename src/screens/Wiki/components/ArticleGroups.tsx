import type { ReactNode } from 'react';

import ArticleRow from './ArticleRow';
import type { WikiArticleRecord, WikiArticleSummary } from '../../../api/generated/schema';
import GroupedList from '../../../components/lists/GroupedList';
import EmptyState from '../../../components/placeholders/EmptyState';

export interface ArticleGroupsProps {
  summaries: WikiArticleSummary[];
  recentArticles: WikiArticleRecord[];
  onRefresh: () => Promise<unknown>;
}

const RECENT_ROW_COUNT = 5;

export default function ArticleGroups({
  summaries,
  recentArticles,
  onRefresh,
}: ArticleGroupsProps): ReactNode {
  const cachedIds = new Set(recentArticles.map(({ id }) => id));
  const recentRows = recentArticles.slice(0, RECENT_ROW_COUNT);
  const otherRows = summaries.filter(({ id }) => !recentRows.some((row) => row.id === id));
  return (
    <GroupedList<WikiArticleSummary>
      groups={[
        { title: 'Recently viewed', items: recentRows },
        { title: recentRows.length > 0 ? 'More articles' : 'All articles', items: otherRows },
      ]}
      renderItem={(article) => (
        <ArticleRow article={article} isCached={cachedIds.has(article.id)} />
      )}
      onRefresh={onRefresh}
      emptyState={
        <EmptyState
          icon="book-outline"
          title="No articles yet"
          message="Your company’s standards and how-tos show here when the office writes them."
        />
      }
    />
  );
}
