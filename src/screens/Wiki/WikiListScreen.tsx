import { type ReactNode, useState } from 'react';

import ArticleGroups from './components/ArticleGroups';
import ArticleMatches from './components/ArticleMatches';
import { useArticleList } from './hooks/useArticleList';
import SearchField from '../../components/forms/SearchField';
import CompanyHeader from '../../components/layout/CompanyHeader';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ListToolbar from '../../components/lists/ListToolbar';
import ErrorState from '../../components/placeholders/ErrorState';
import SkeletonList from '../../components/placeholders/SkeletonList';

export default function WikiListScreen(): ReactNode {
  const { summaries, recentArticles, isLoading, error, refreshList } = useArticleList();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  function renderContent(): ReactNode {
    if (!summaries) {
      return isLoading ? <SkeletonList /> : <ErrorState error={error} onRetry={refreshList} />;
    }
    const listProps = { summaries, recentArticles, onRefresh: refreshList };
    return query ? (
      <ArticleMatches query={query} {...listProps} />
    ) : (
      <ArticleGroups {...listProps} />
    );
  }

  return (
    <ScreenFrame>
      <CompanyHeader title="Wiki" />
      <ListToolbar>
        <SearchField
          placeholder="Search articles"
          value={searchText}
          onChangeText={setSearchText}
        />
      </ListToolbar>
      {renderContent()}
    </ScreenFrame>
  );
}
