import { type ReactNode, useState } from 'react';

import ArticleGroups from './components/ArticleGroups';
import ArticleMatches from './components/ArticleMatches';
import { useArticleList } from './hooks/useArticleList';
import ErrorState from '../../components/ErrorState';
import HomeHeader from '../../components/HomeHeader';
import ListToolbar from '../../components/ListToolbar';
import ScreenFrame from '../../components/ScreenFrame';
import SearchField from '../../components/SearchField';
import SkeletonList from '../../components/SkeletonList';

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
      <HomeHeader title="Wiki" />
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
