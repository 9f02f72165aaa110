import type { StreamTopic } from '@headgate/domain';
import type { Actor, ServerContext, StreamLoader } from '../../context';
import type { Change } from '../../db/changeBus';

export interface StreamClient {
  actor: Actor;
  districtId: string;
  sendMessage: (event: StreamTopic | 'heartbeat', json: string) => void;
  close: () => void;
}

interface PendingChange {
  topic: StreamTopic;
  districtId: string;
  ids: Set<string>;
}

/**
 * Fans committed changes out to this instance's event streams. Whenever a change may have been lost,
 * the streams are closed: clients then reconnect and refetch, instead of showing stale data as live.
 */
export class StreamHub {
  readonly clients = new Set<StreamClient>();
  private readonly pendingChanges = new Map<string, PendingChange>();
  private isDraining = false;

  constructor(
    private readonly context: ServerContext,
    private readonly loaders: Partial<Record<StreamTopic, StreamLoader>>,
  ) {
    context.changeBus.on('change', (change) => this.handleChange(change));
    context.changeBus.on('reconnect', () => this.closeClients(() => true));
    context.shutdownSignal.addEventListener('abort', () => this.closeClients(() => true));
  }

  private closeClients(predicate: (client: StreamClient) => boolean): void {
    for (const client of this.clients) if (predicate(client)) client.close();
  }

  private handleChange(change: Change): void {
    if (change.topic === 'revocation') {
      this.closeClients(({ actor }) => change.ids.includes(actor.id) || change.ids.includes(actor.sessionId));
    }
    if (!('districtId' in change)) return;
    const key = `${change.districtId}:${change.topic}`;
    const pending = this.pendingChanges.get(key) ?? { ...change, ids: new Set<string>() };
    change.ids.forEach((id) => pending.ids.add(id));
    this.pendingChanges.set(key, pending);
    if (!this.isDraining) void this.drainChanges();
  }

  /** Loads one batch at a time, so that an older state never overtakes a newer one. */
  private async drainChanges(): Promise<void> {
    this.isDraining = true;
    for (const [key, change] of this.pendingChanges) {
      this.pendingChanges.delete(key);
      await this.broadcastChange(change).catch((error: unknown) => {
        this.context.logger.warn({ err: error, topic: change.topic }, 'stream broadcast failed');
        this.closeClients(({ districtId }) => districtId === change.districtId);
      });
    }
    this.isDraining = false;
  }

  private async broadcastChange({ topic, districtId, ids }: PendingChange): Promise<void> {
    const recipients = [...this.clients].filter((client) => client.districtId === districtId);
    if (recipients.length === 0) return;
    const loadMessages = this.loaders[topic];
    if (!loadMessages) throw new Error(`no module has a stream loader for topic ${topic}`);
    for (const { data, canRead } of await loadMessages(this.context, [...ids])) {
      const json = JSON.stringify(data);
      for (const client of recipients) if (canRead?.(client.actor) ?? true) client.sendMessage(topic, json);
    }
  }
}
