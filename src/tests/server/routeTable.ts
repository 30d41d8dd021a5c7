import type { InMemoryServer } from './InMemoryServer';
import type { ErrorCode } from '../../api/generated/schema';

interface RouteRequest {
  server: InMemoryServer;
  /** The path segments that matched `:id`. */
  ids: string[];
  body: any;
  query: Record<string, string>;
  operationId: string;
}

/** Keyed like "PUT /tasks/:id/completion". A handler that returns nothing answers with a receipt. */
export type RouteTable = Record<string, (request: RouteRequest) => unknown>;

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
  ) {
    super(`Refused with code=${code}`);
  }
}

export function findRoute(routes: RouteTable, line: string) {
  for (const [pattern, handler] of Object.entries(routes)) {
    const match = new RegExp(`^${pattern.replaceAll(':id', '([^/]+)')}$`).exec(line);
    if (match) {
      return { handler, ids: match.slice(1) };
    }
  }
  throw new Refusal(404, 'not_found');
}

export function findRecord<Item extends { id: string }>(records: Item[], id: string) {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) {
    throw new Refusal(410, 'record_deleted');
  }
  return record;
}
