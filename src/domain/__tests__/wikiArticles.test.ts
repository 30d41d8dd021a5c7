import { encodeStoredValue } from '../../storage/storedValue';
import { buildWikiArticle } from '../../tests/records/wiki';
import { limitRecentArticles, searchCachedArticles } from '../wikiArticles';

function buildArticles(articleCount: number, bodyHtml: string) {
  return Array.from({ length: articleCount }, (_, index) =>
    buildWikiArticle({ id: `article-${index}`, bodyHtml }),
  );
}

test('the least recently viewed articles are dropped first', () => {
  const articles = buildArticles(4, 'a'.repeat(300_000));

  const keptIds = limitRecentArticles(articles).map(({ id }) => id);

  expect(keptIds).toEqual(['article-0', 'article-1', 'article-2']);
});

test('the limit of 1 MB counts stored bytes, not characters', () => {
  const articles = limitRecentArticles(buildArticles(100, 'Ω'.repeat(9_000)));

  expect(Buffer.byteLength(encodeStoredValue(articles))).toBeLessThanOrEqual(1_000_000);
});

test.each([
  ['mounting TICKET', 1],
  ['T&M', 1],
  ['ticket elevator', 0],
  ['strong', 0],
  ['amp', 0],
])('the cached search for "%s" has %i matches', (query, expectedCount) => {
  const articles = buildArticles(1, '<p>Write a <strong>T&amp;M</strong> ticket.</p>');

  expect(searchCachedArticles(articles, articles, query)).toHaveLength(expectedCount);
});
