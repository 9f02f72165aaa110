import {
  type CommandAck,
  type DeviceCommand,
  getCommandTargetPct,
  MINUTE_MS,
  type Page,
  type PositionReport,
} from '@headgate/domain';
import { type DeviceRequest, runDeviceLoop } from './deviceClient';

const STEP_INTERVAL_MS = 400;
const FAULT_MESSAGE = 'motor overload';

interface GateControllerOptions {
  gateId: string;
  openingPct: number;
  request: DeviceRequest;
  stepPct?: number;
  isFaulted?: () => boolean;
  isOffline?: () => boolean;
  onMove?: (openingPct: number) => Promise<unknown>;
}

/** Plays a gate controller over the device API until `signal` aborts. */
export async function runGateController(options: GateControllerOptions, signal: AbortSignal): Promise<void> {
  const { gateId, request, stepPct = 2, isFaulted, isOffline, onMove } = options;
  let { openingPct } = options;
  let targetPct = openingPct;
  let receivedCommand: DeviceCommand | undefined;
  let lastCommandId: string | undefined;
  let lastReport = { json: '', atMs: 0 };

  function getPosition(): PositionReport {
    if (isFaulted?.()) return { state: 'fault', openingPct, error: FAULT_MESSAGE };
    return { state: openingPct === targetPct ? 'idle' : 'moving', openingPct };
  }

  async function pollCommands(): Promise<void> {
    if (isOffline?.()) return;
    const { items } = await request<Page<DeviceCommand>>('GET', '/commands?timeoutSeconds=25');
    if (!isOffline?.()) receivedCommand = items.find((command) => command.gateId === gateId);
  }

  /** Acknowledgements and reports share one loop, so that they reach the server in order. */
  async function driveGate(): Promise<void> {
    if (isOffline?.()) return;
    if (isFaulted?.()) targetPct = openingPct;
    if (receivedCommand && receivedCommand.id !== lastCommandId) {
      lastCommandId = receivedCommand.id;
      if (!isFaulted?.()) targetPct = getCommandTargetPct(receivedCommand) ?? openingPct;
      const ack: CommandAck = isFaulted?.()
        ? { ok: false, error: FAULT_MESSAGE }
        : { ok: true, ...getPosition() };
      await request('POST', `/commands/${lastCommandId}/ack`, ack);
    } else if (openingPct !== targetPct) {
      openingPct += Math.max(-stepPct, Math.min(stepPct, targetPct - openingPct));
      await onMove?.(openingPct);
    }

    const json = JSON.stringify(getPosition());
    if (json === lastReport.json && Date.now() - lastReport.atMs < MINUTE_MS / 2) return;
    await request('PUT', `/gates/${gateId}`, getPosition());
    lastReport = { json, atMs: Date.now() };
  }

  await Promise.all([
    runDeviceLoop(signal, STEP_INTERVAL_MS, pollCommands),
    runDeviceLoop(signal, STEP_INTERVAL_MS, driveGate),
  ]);
}
