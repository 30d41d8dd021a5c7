import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { assistantRoutes } from './assistantRoutes';
import { authRoutes } from './authRoutes';
import { dailyLogRoutes } from './dailyLogRoutes';
import { markerRoutes } from './markerRoutes';
import { mediaRoutes } from './mediaRoutes';
import { projectRoutes } from './projectRoutes';
import { rfiRoutes } from './rfiRoutes';
import { findRoute, Refusal, type RouteTable } from './routeTable';
import { taskRoutes } from './taskRoutes';
import { walkRoutes } from './walkRoutes';
import { wikiRoutes } from './wikiRoutes';
import type {
  ConversationDetail,
  ErrorCode,
  MemoryRecord,
  UserProfile,
  WikiArticleRecord,
} from '../../api/generated/schema';
import type { ProjectData } from '../../domain/projectData';

const ROUTES: RouteTable = {
  ...assistantRoutes,
  ...authRoutes,
  ...dailyLogRoutes,
  ...markerRoutes,
  ...mediaRoutes,
  ...projectRoutes,
  ...rfiRoutes,
  ...taskRoutes,
  ...walkRoutes,
  ...wikiRoutes,
};

/** An axios adapter that stores what it is sent. It holds no business rules; pytest covers those. */
export class InMemoryServer {
  isOffline = false;
  isForbidden = false;
  failsReports = false;
  /** While true, a request is handled but its response does not arrive. */
  dropsResponses = false;
  delayMs = 0;
  wikiArticles: WikiArticleRecord[] = [];
  conversations: ConversationDetail[] = [];
  companyMemory: MemoryRecord[] = [];
  /** Raise it to expire the access token. */
  tokenGeneration = 1;
  /** The requests that reached the server; `line` is like "POST /media". */
  readonly requests: { line: string; body: unknown }[] = [];
  /** A test may replace a handler. */
  readonly routes = { ...ROUTES };
  private readonly appliedOperationIds = new Set<string>();

  constructor(
    public user: UserProfile,
    public projects: ProjectData[],
  ) {}

  /** The project that writes go to. */
  get project() {
    return this.projects[0];
  }

  get accessToken() {
    return `access-${this.user.id}-${this.tokenGeneration}`;
  }

  /** Makes a route refuse. Returns the function that restores it. */
  refuseRoute(pattern: string, status: number, code: ErrorCode) {
    this.routes[pattern] = () => {
      throw new Refusal(status, code);
    };
    return () => void (this.routes[pattern] = ROUTES[pattern]);
  }

  listRequestBodies(line: string) {
    return this.requests.filter((request) => request.line === line).map(({ body }) => body);
  }

  handleRequest = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    if (this.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    }
    if (this.isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      const data = await this.dispatchRequest(config);
      if (this.dropsResponses) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return { ...response, data: data instanceof ArrayBuffer ? data : JSON.stringify(data) };
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      const data = { code: error.code, detail: error.message };
      throw new AxiosError(error.message, undefined, config, null, {
        ...response,
        status: error.status,
        data,
      });
    }
  };

  private async dispatchRequest({
    method = '',
    url = '',
    headers,
    data,
    params,
  }: InternalAxiosRequestConfig) {
    const line = `${method.toUpperCase()} ${url}`;
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    this.requests.push({ line, body });
    if (!url.startsWith('/auth/')) {
      this.authorizeRequest(url, String(headers.Authorization));
    }
    const { handler, ids } = findRoute(this.routes, line);
    const operationId = headers['Idempotency-Key'];
    if (this.appliedOperationIds.has(operationId)) {
      return { operationId };
    }
    const result = await handler({ server: this, ids, body, query: params ?? {}, operationId });
    if (operationId && !result) {
      this.appliedOperationIds.add(operationId);
    }
    return result ?? { operationId };
  }

  private authorizeRequest(url: string, authorization: string) {
    if (authorization !== `Bearer ${this.accessToken}`) {
      throw new Refusal(401, 'access_token_invalid');
    }
    if (url !== '/me' && !this.user.company.active) {
      throw new Refusal(403, 'company_inactive');
    }
    if (url !== '/me' && this.isForbidden) {
      throw new Refusal(403, 'company_forbidden');
    }
  }
}
