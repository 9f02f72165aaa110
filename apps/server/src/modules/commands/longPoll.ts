import { EventEmitter } from 'node:events';
import {
  COMMAND_TIMEOUT_MS,
  type DeviceCommand,
  getCommandStatus,
  SECOND_MS,
  toEpochMs,
  toIsoString,
} from '@headgate/domain';
import type { Device, ServerContext } from '../../context';
import { listStoredPendingCommands, recordDevicePoll } from './repository';

type CommandPoller = (device: Device, timeoutMs: number) => Promise<DeviceCommand[]>;

async function listDeliverableCommands(
  { db, clock }: ServerContext,
  device: Device,
): Promise<DeviceCommand[]> {
  const commands = await listStoredPendingCommands(db, device);
  const nowMs = clock.now();
  return commands
    .filter((command) => getCommandStatus(command, nowMs) === 'pending')
    .map(({ id, gateId, action, targetPct, sentAt }) => {
      const expiresMs = toEpochMs(sentAt) + COMMAND_TIMEOUT_MS;
      // Rounded down, so that a controller never acts after the expiry.
      const expiresInSeconds = Math.floor((expiresMs - nowMs) / SECOND_MS);
      return { id, gateId, action, targetPct, expiresAt: toIsoString(expiresMs), expiresInSeconds };
    });
}

/** Returns a function that waits for a device's commands without holding a database connection. */
export function createCommandPoller(context: ServerContext): CommandPoller {
  const { db, clock, changeBus, shutdownSignal } = context;
  const stationEmitter = new EventEmitter().setMaxListeners(0);
  const wakeStations = (stationIds: (string | symbol)[]): void =>
    stationIds.forEach((id) => stationEmitter.emit(id));
  changeBus.on('change', (change) => change.topic === 'device' && wakeStations(change.ids));
  changeBus.on('reconnect', () => wakeStations(stationEmitter.eventNames()));
  shutdownSignal.addEventListener('abort', () => wakeStations(stationEmitter.eventNames()));

  return async (device, timeoutMs) => {
    await recordDevicePoll(db, device, clock.now());
    let hasTimedOut = timeoutMs === 0;
    let resolveWakeUp: (() => void) | undefined;
    const wakeUp = (): void => resolveWakeUp?.();
    const timer = setTimeout(() => {
      hasTimedOut = true;
      wakeUp();
    }, timeoutMs);
    stationEmitter.on(device.stationId, wakeUp);
    try {
      for (;;) {
        // Created before the query, so that a command committed during the query is not missed.
        const wakeUpPromise = new Promise<void>((resolve) => (resolveWakeUp = resolve));
        const commands = await listDeliverableCommands(context, device);
        if (commands.length > 0 || hasTimedOut || shutdownSignal.aborted) return commands;
        await wakeUpPromise;
      }
    } finally {
      clearTimeout(timer);
      stationEmitter.off(device.stationId, wakeUp);
    }
  };
}
