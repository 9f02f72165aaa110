import { EventEmitter } from 'node:events';
import type { StreamTopic } from '@headgate/domain';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import type { Database } from './client';

const CHANNEL = 'headgate_changes';
/** Keeps a payload of UUIDs below the 8,000-byte limit of NOTIFY. */
const MAX_IDS_PER_PAYLOAD = 150;
const COALESCING_DELAY_MS = 200;
const RECONNECT_DELAY_MS = 500;

export type Change =
  | { topic: StreamTopic; districtId: string; ids: string[] }
  /** `ids` are stations whose controllers have a new command. */
  | { topic: 'device'; ids: string[] }
  /** `ids` are users or sessions whose open streams must close. */
  | { topic: 'revocation'; ids: string[] };

export async function sendChanges(db: Database, changes: readonly Change[]): Promise<void> {
  const payloads: string[] = [];
  for (const change of changes) {
    for (let offset = 0; offset < change.ids.length; offset += MAX_IDS_PER_PAYLOAD) {
      payloads.push(
        JSON.stringify({ ...change, ids: change.ids.slice(offset, offset + MAX_IDS_PER_PAYLOAD) }),
      );
    }
  }
  if (payloads.length === 0) return;
  await db.$client.query({
    name: 'send_changes',
    text: `SELECT pg_notify('${CHANNEL}', payload) FROM unnest($1::text[]) AS payload`,
    values: [payloads],
  });
}

/**
 * Delivers committed changes to every server instance through LISTEN/NOTIFY.
 * Emits `reconnect` after a lost connection, during which changes may have been missed.
 */
export class ChangeBus extends EventEmitter<{ change: [Change]; reconnect: [] }> {
  private client: pg.Client | undefined;
  private isClosed = false;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private flushTimer: NodeJS.Timeout | undefined;
  private readonly changedStationIds = new Map<string, Set<string>>();

  constructor(
    private readonly connectionString: string,
    private readonly db: Database,
    private readonly logger: FastifyBaseLogger,
  ) {
    super();
  }

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.connectionString,
      connectionTimeoutMillis: 5000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    this.client = client;
    client.on('error', (error) => this.logger.warn({ err: error }, 'LISTEN connection failed'));
    client.on('notification', ({ payload }) => payload && this.emit('change', JSON.parse(payload) as Change));
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    client.once('end', () => this.scheduleReconnect());
  }

  /** Publishes a committed station change after a short delay: a NOTIFY per reading halves ingest throughput. */
  publishStationChange(districtId: string, stationId: string): void {
    this.changedStationIds.set(
      districtId,
      (this.changedStationIds.get(districtId) ?? new Set<string>()).add(stationId),
    );
    this.flushTimer ??= setTimeout(() => void this.flushStationChanges(), COALESCING_DELAY_MS);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.flushStationChanges();
    await this.client?.end();
  }

  private async flushStationChanges(): Promise<void> {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    const changes = [...this.changedStationIds].map(([districtId, ids]): Change => ({
      topic: 'station',
      districtId,
      ids: [...ids],
    }));
    this.changedStationIds.clear();
    await sendChanges(this.db, changes).catch((error: unknown) => {
      this.logger.warn({ err: error }, 'station changes were not published');
    });
  }

  private scheduleReconnect(): void {
    if (this.isClosed) return;
    this.reconnectTimer = setTimeout(() => {
      this.connect().then(
        () => this.emit('reconnect'),
        () => this.scheduleReconnect(),
      );
    }, RECONNECT_DELAY_MS);
  }
}
