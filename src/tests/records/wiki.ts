import type { WikiArticleRecord } from '../../api/generated/schema';

export function buildWikiArticle(fields: Partial<WikiArticleRecord> = {}): WikiArticleRecord {
  return {
    id: 'article-1',
    title: 'Device mounting heights',
    bodyHtml: '<p>Set a pull station at <strong>46 in.</strong></p>',
    updatedAt: '2027-01-04T18:00:00Z',
    ...fields,
  };
}
