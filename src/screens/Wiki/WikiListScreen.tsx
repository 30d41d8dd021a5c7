import { type ReactNode, useState } from 'react';

import ArticleGroups from './components/ArticleGroups';
import ArticleMatches from './components/ArticleMatches';
import { useArticleList } from './hooks/useArticleList';
import SearchField from '../../components/forms/SearchField';
import CompanyHeader from '../../components/layout/CompanyHeader';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ListToolbar from '../../components/lists/ListToolbar';
import LoadingState from '../../components/placeholders/LoadingState';

export default function WikiListScreen(): ReactNode {
  const { data: summaries, recentArticles, error, refetchData } = useArticleList();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  function renderContent(): ReactNode {
    if (!summaries) {
      return <LoadingState error={error} onRetry={refetchData} />;
    }
    const listProps = { summaries, recentArticles, onRefresh: refetchData };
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
