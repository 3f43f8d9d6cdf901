/**
 * An in-memory server for screen tests. It serves the rows that it is given and records the changes
 * that it receives, and applies no business rule: test/simulation proves sync on the real server.
 */
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type {
  Change,
  ChangeResult,
  Company,
  ErrorCode,
  Member,
  PullPage,
  Schemas,
} from '../../mobile/src/api/types';
import { SYNCED_TABLES } from '../../mobile/src/storage/serverRows';
import { createMemoryFileStores, type FileTransport } from '../fakes/memoryFileStore';
import { buildCompany, buildMember, NOW } from './rows';

export type Rows = Partial<PullPage['rows']>;

interface RecordedRequest {
  /** The method and the path, as in `POST /properties`. */
  route: string;
  body: unknown;
  params: Record<string, unknown>;
}

type Handler = (request: RecordedRequest) => unknown;

/** Throw it from a handler to answer with an error. */
export class Refusal extends Error {
  readonly body: Schemas['ErrorBody'];

  constructor(
    readonly status: number,
    code: ErrorCode,
    details: Partial<Schemas['ErrorBody']> = {},
  ) {
    super(code);
    this.body = { code, message: code, ...details };
  }
}

export interface MemoryServerOptions {
  member?: Member;
  company?: Company;
  rows?: Rows;
  now?: () => number;
}

export class MemoryServer {
  readonly member: Member;
  company: Company;
  now: () => number;
  isReachable = true;
  readonly requests: RecordedRequest[] = [];
  readonly changes: Change[] = [];
  readonly uploadedKeys: string[] = [];
  /** An applied change stays pending on the phone until the next `putRows`. */
  answerChange: (change: Change) => Omit<ChangeResult, 'id'> = () => ({ status: 'applied' });

  /** Entry `n` holds the rows of revision n + 1. */
  private readonly revisions: Rows[];
  private readonly handlers = new Map<string, Handler>();

  constructor(options: MemoryServerOptions = {}) {
    this.member = options.member ?? buildMember();
    this.company = options.company ?? buildCompany();
    this.now = options.now ?? (() => Date.parse(NOW));
    this.revisions = [{ members: [this.member] }, options.rows ?? {}];
    this.setHandler('GET /sync', ({ params }) => this.getPage(params.since as string | null));
    this.setHandler('POST /sync', ({ body }) => this.receiveChanges(body as { changes: Change[] }));
    this.setHandler('POST /media', ({ body }) => body);
  }

  get revision(): number {
    return this.revisions.length;
  }

  /** `handler` returns the response body, or throws a `Refusal`. */
  setHandler(route: string, handler: Handler): void {
    this.handlers.set(route, handler);
  }

  /** Adds or replaces rows in a new revision, which the phone's next pull delivers. */
  putRows(rows: Rows): void {
    this.revisions.push(rows);
  }

  listRequests(route: string): RecordedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  /** Routes every API client created from now on here, and returns the matching adapters. */
  connect() {
    axios.defaults.adapter = (config) => this.handleAxiosRequest(config);
    return {
      clock: { now: () => this.now() },
      openFileStore: createMemoryFileStores(this.createFileTransport()),
    };
  }

  getPage(since: string | null): PullPage {
    const revisions = this.revisions.slice(Number(since));
    const entries = [...SYNCED_TABLES, 'tombstones' as const].map((table) => [
      table,
      revisions.flatMap<object>((rows) => rows[table] ?? []),
    ]);
    return {
      cursor: String(this.revision),
      hasMore: false,
      reset: !since,
      revision: this.revision,
      serverTime: new Date(this.now()).toISOString(),
      company: this.company,
      rows: Object.fromEntries(entries),
    };
  }

  receiveChanges({ changes }: { changes: Change[] }): Schemas['PushResponse'] {
    this.changes.push(...changes);
    return {
      results: changes.map((change) => ({ id: change.id, ...this.answerChange(change) })),
      revision: this.revision + 1,
      serverTime: new Date(this.now()).toISOString(),
    };
  }

  private async respond(request: RecordedRequest): Promise<{ status: number; data: unknown }> {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    this.requests.push(request);
    try {
      const handler = this.handlers.get(request.route);
      if (handler) return { status: 200, data: (await handler(request)) ?? null };
      if (!request.route.startsWith('GET /media/')) throw new Refusal(404, 'not_found');
      return { status: 200, data: { url: 'https://media.reinblick.test', expiresAt: NOW } };
    } catch (error) {
      if (error instanceof Refusal) return { status: error.status, data: error.body };
      throw error;
    }
  }

  private async handleAxiosRequest(config: InternalAxiosRequestConfig) {
    const { status, data } = await this.respond({
      route: `${config.method?.toUpperCase()} ${config.url}`,
      body: config.data && JSON.parse(config.data),
      params: config.params ?? {},
    });
    const response = { status, data: JSON.stringify(data), statusText: '', headers: {}, config };
    if (status < 400) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  private createFileTransport(): FileTransport {
    return {
      upload: async (_bytes, { fields }) => {
        const response = await this.respond({ route: 'POST /media', body: fields, params: {} });
        if (response.status === 200) this.uploadedKeys.push(String(fields.key));
        return { status: response.status, body: JSON.stringify(response.data) };
      },
      download: async () => {
        if (!this.isReachable) throw new Error('Download failed: isReachable is false');
        return Buffer.from('file');
      },
    };
  }
}

export function createMemoryServer(options?: MemoryServerOptions): MemoryServer {
  return new MemoryServer(options);
}
