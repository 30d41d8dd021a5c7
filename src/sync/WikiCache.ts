import type { PersistedQuery, RecordCache } from './RecordCache';
import { getWikiArticle, searchWikiArticles } from '../api/endpoints/wiki';
import type { WikiArticleRecord, WikiArticleSummary } from '../api/generated/schema';
import type { HttpClient } from '../api/httpClient';
import { limitRecentArticles } from '../domain/wikiArticles';
import { createMutex } from '../storage/mutex';

/**
 * The recently viewed articles on this phone. Failed writes are ignored, so that a phone with full
 * storage can still read the wiki online.
 */
export class WikiCache {
  /** Most recently viewed first. */
  readonly recentQuery: PersistedQuery<WikiArticleRecord[]>;

  private readonly runExclusively = createMutex();

  constructor(
    private readonly http: HttpClient,
    recordCache: RecordCache,
  ) {
    this.recentQuery = recordCache.getPersistedQuery('wiki-recent');
  }

  /** Also removes the copies of articles that the office deleted. */
  async pullList(): Promise<WikiArticleSummary[]> {
    const summaries = await searchWikiArticles(this.http, '');
    const listedIds = new Set(summaries.map(({ id }) => id));
    await this.updateRecentArticles((articles) => articles.filter(({ id }) => listedIds.has(id)));
    return summaries;
  }

  /** Stores the article as the most recently viewed. */
  async pullArticle(articleId: string): Promise<WikiArticleRecord> {
    const article = await getWikiArticle(this.http, articleId);
    await this.updateRecentArticles((articles) => [
      article,
      ...articles.filter(({ id }) => id !== articleId),
    ]);
    return article;
  }

  /** Moves a stored article to the front, so that reading it offline also counts as a view. */
  markArticleViewed(articleId: string): Promise<void> {
    return this.updateRecentArticles((articles) => [
      ...articles.filter(({ id }) => id === articleId),
      ...articles.filter(({ id }) => id !== articleId),
    ]);
  }

  private updateRecentArticles(
    update: (articles: WikiArticleRecord[]) => WikiArticleRecord[],
  ): Promise<void> {
    return this.runExclusively(async () => {
      const articles = update((await this.recentQuery.loadData()) ?? []);
      await this.recentQuery.saveData(limitRecentArticles(articles)).catch(() => undefined);
    });
  }
}
