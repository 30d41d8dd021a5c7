import { containsAllWords } from './text';
import type { WikiArticleRecord, WikiArticleSummary } from '../api/generated/schema';

// The remainder of 1 MB is for the envelope of the stored file.
const MAX_RECENT_ARTICLES_BYTE_COUNT = 999_000;
const MARKUP_PATTERN = /<[^>]*>|&\w+;/g;
const ESCAPED_CHARACTER_PATTERN = /[&<>]/g;

/** `articles` is most recently viewed first. Drops the last ones until the rest fit in 1 MB. */
export function limitRecentArticles(articles: WikiArticleRecord[]): WikiArticleRecord[] {
  const encoder = new TextEncoder();
  let byteCount = 0;
  return articles.filter((article) => {
    byteCount += encoder.encode(`${JSON.stringify(article)},`).length;
    return byteCount <= MAX_RECENT_ARTICLES_BYTE_COUNT;
  });
}

/** Searches every title, and the text of the articles that are on this phone. */
export function searchCachedArticles(
  summaries: WikiArticleSummary[],
  recentArticles: WikiArticleRecord[],
  query: string,
): WikiArticleSummary[] {
  const textsById = new Map(
    recentArticles.map(({ id, bodyHtml }) => [id, bodyHtml.replace(MARKUP_PATTERN, ' ')]),
  );
  const words = query.replace(ESCAPED_CHARACTER_PATTERN, ' ');
  return summaries.filter(({ id, title }) =>
    containsAllWords(`${title} ${textsById.get(id) ?? ''}`, words),
  );
}
