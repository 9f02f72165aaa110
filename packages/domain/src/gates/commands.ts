import { type Instant, MINUTE_MS, SECOND_MS, toEpochMs } from '../common';
import type { CommandAction, CommandStatus, Gate } from './schemas';

/** Time allowed for the controller's acknowledgement, not for the gate's travel. */
export const COMMAND_TIMEOUT_MS = 60 * SECOND_MS;
export const TRAVEL_TIMEOUT_MS = 15 * MINUTE_MS;
const TARGET_TOLERANCE_PCT = 2;
const CONTROLLER_SILENCE_MS = 2 * MINUTE_MS;

export interface CommandIntent {
  action: CommandAction;
  targetPct?: number | null | undefined;
}

/** Derives `timeout` from the clock, so that the result does not depend on when the expiry job runs. */
export function getCommandStatus(
  command: { status: CommandStatus; sentAt: Instant },
  nowMs: number,
): CommandStatus {
  const isOverdue = nowMs - toEpochMs(command.sentAt) >= COMMAND_TIMEOUT_MS;
  return command.status === 'pending' && isOverdue ? 'timeout' : command.status;
}

/** Returns the opening that the command requests; null for `stop`. */
export function getCommandTargetPct({ action, targetPct }: CommandIntent): number | null {
  return { open: 100, close: 0, stop: null, set: targetPct ?? null }[action];
}

export function isAtTarget(openingPct: number | null, targetPct: number): boolean {
  return openingPct !== null && Math.abs(openingPct - targetPct) <= TARGET_TOLERANCE_PCT;
}

export function isControllerSilent(
  { controllerSeenAt }: Pick<Gate, 'controllerSeenAt'>,
  nowMs: number,
): boolean {
  return controllerSeenAt === null || nowMs - toEpochMs(controllerSeenAt) >= CONTROLLER_SILENCE_MS;
}

/** Returns a lower-case verb phrase such as `set East Gate to 40%`, or `set to 40%` without `gateName`. */
export function describeCommand({ action, targetPct }: CommandIntent, gateName?: string): string {
  return [action, gateName, action === 'set' && `to ${targetPct}%`].filter(Boolean).join(' ');
}
