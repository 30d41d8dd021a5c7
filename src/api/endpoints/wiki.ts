import type { WikiArticleRecord, WikiArticleSummary } from '../generated/schema';
import type { HttpClient } from '../httpClient';

/** Best match first. An empty `query` lists every article by title. */
export async function searchWikiArticles(
  http: HttpClient,
  query: string,
): Promise<WikiArticleSummary[]> {
  return (await http.get<WikiArticleSummary[]>('/wiki/articles', { params: { query } })).data;
}

export async function getWikiArticle(
  http: HttpClient,
  articleId: string,
): Promise<WikiArticleRecord> {
  return (await http.get<WikiArticleRecord>(`/wiki/articles/${articleId}`)).data;
}
