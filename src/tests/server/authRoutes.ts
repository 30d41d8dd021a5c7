import type { InMemoryServer } from './InMemoryServer';
import type { RouteTable } from './routeTable';

function issueTokens({ server }: { server: InMemoryServer }) {
  return { accessToken: server.accessToken, refreshToken: `refresh-${server.tokenGeneration}` };
}

export const authRoutes: RouteTable = {
  'POST /auth/token': issueTokens,
  'POST /auth/refresh': issueTokens,
  'POST /auth/revoke': () => ({}),
  'GET /me': ({ server }) => server.user,
};
