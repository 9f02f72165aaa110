import {
  addLocalDays,
  type EndAction,
  getPlanInterval,
  type Interval,
  resolveLocalDateTime,
  toLocalDate,
  toLocalDateTime,
} from '@headgate/domain';
import type { StackParams } from '@/navigation/types';
import { proposeInterval } from './timeline';

const DEFAULT_TARGET_PCT = 50;

export interface PlanDraft {
  gateId: string | null;
  targetText: string;
  /** Null starts the plan at the moment of saving. */
  startMs: number | null;
  endMs: number;
  endAction: EndAction;
  note: string;
}

/** Moves `interval` to the first later day on which its wall-clock start lies after both now and its end. */
function shiftToNextDay({ startMs, endMs }: Interval, nowMs: number, timeZone: string): Interval {
  const earliestMs = Math.max(nowMs, endMs);
  const { time } = toLocalDateTime(startMs, timeZone);
  const candidatesMs = [0, 1, 2].flatMap((dayCount) =>
    resolveLocalDateTime({ date: addLocalDays(toLocalDate(earliestMs, timeZone), dayCount), time }, timeZone),
  );
  const newStartMs = candidatesMs.find((candidateMs) => candidateMs >= earliestMs) ?? earliestMs;
  return { startMs: newStartMs, endMs: newStartMs + endMs - startMs };
}

export function createPlanDraft(params: StackParams['PlanForm'], nowMs: number, timeZone: string): PlanDraft {
  if (params.mode === 'create') {
    const interval = params.interval ?? proposeInterval(nowMs, [], nowMs);
    return {
      ...interval,
      gateId: params.gateId ?? null,
      targetText: String(DEFAULT_TARGET_PCT),
      endAction: 'none',
      note: '',
    };
  }
  const { gateId, targetPct, endAction, note } = params.plan;
  const interval = getPlanInterval(params.plan);
  return {
    ...(params.mode === 'copy' ? shiftToNextDay(interval, nowMs, timeZone) : interval),
    gateId,
    targetText: String(targetPct),
    endAction,
    note: note ?? '',
  };
}
