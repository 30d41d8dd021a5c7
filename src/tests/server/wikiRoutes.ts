import { Refusal, type RouteTable } from './routeTable';
import { containsAllWords } from '../../domain/text';

export const wikiRoutes: RouteTable = {
  'GET /wiki/articles': ({ server, query }) =>
    server.wikiArticles
      .filter(({ title, bodyHtml }) => containsAllWords(`${title} ${bodyHtml}`, query.query))
      .map(({ id, title, updatedAt }) => ({ id, title, updatedAt })),

  'GET /wiki/articles/:id': ({ server, ids: [articleId] }) => {
    const article = server.wikiArticles.find(({ id }) => id === articleId);
    if (!article) {
      throw new Refusal(404, 'not_found');
    }
    return article;
  },
};
