import type { StreamTopic, User } from '@headgate/domain';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Clock } from './adapters/clock';
import type { PushSender } from './adapters/pushSender';
import type { TileSource } from './adapters/tileSource';
import type { ServerConfig } from './config';
import type { ChangeBus } from './db/changeBus';
import type { Database, DatabasePool } from './db/client';
import type { Job } from './jobs/jobRunner';

/** What an entry point passes to `createServer`. */
export interface ServerDependencies {
  config: ServerConfig;
  clock: Clock;
  tileSource: TileSource;
  /** Without it, phones are notified only through the event stream and their own requests. */
  pushSender?: PushSender | undefined;
}

export interface ServerContext extends ServerDependencies {
  /** Takes a connection per query. Inside `runTransaction`, use the transaction instead. */
  db: Database;
  runTransaction: DatabasePool['runTransaction'];
  changeBus: ChangeBus;
  logger: FastifyBaseLogger;
  /** Aborted when shutdown begins, to end long polls and streams. */
  shutdownSignal: AbortSignal;
}

export type HttpServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** The signed-in user of a request. */
export interface Actor extends User {
  sessionId: string;
  /** Value of the `X-District` header. */
  headerDistrictId?: string | undefined;
}

/** The field device of a request. */
export interface Device {
  stationId: string;
  keyHash: string;
}

export interface StreamMessage {
  data: object;
  /** Omitted when every user of the district may read `data`. */
  canRead?: (actor: Actor) => boolean;
}

/** Loads the current state of changed resources, once for all of a district's streams. */
export type StreamLoader = (context: ServerContext, ids: string[]) => Promise<StreamMessage[]>;

export interface ServerModule {
  registerRoutes: (app: HttpServer, context: ServerContext) => void | Promise<void>;
  jobs?: Job[];
  streamLoaders?: Partial<Record<StreamTopic, StreamLoader>>;
}
