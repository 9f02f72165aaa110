import {
  addLocalDays,
  type DispatchPlan,
  findNextFreeInterval,
  formatCount,
  formatDay,
  formatLocalDate,
  formatShortTime,
  getDateRangeInterval,
  getDayDifference,
  getDayStartMs,
  type Interval,
  type PlanCandidate,
  toLocalDate,
} from '@headgate/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDistrict } from '@/contexts/SessionContext';
import { PlanLane } from './PlanLane';
import { formatInterval } from './planText';
import { TimeAxis } from './TimeAxis';
import { getTimelinePeriod, type TimelinePeriod } from './timeline';

const MAX_DATE_TICK_COUNT = 4;

/** Returns the whole local days that `interval` touches. */
function getEnclosingPeriod({ startMs, endMs }: Interval, today: string, timeZone: string): TimelinePeriod {
  const firstDate = toLocalDate(startMs, timeZone);
  const lastDate = toLocalDate(Math.max(startMs, endMs - 1), timeZone);
  if (firstDate === lastDate)
    return { ...getTimelinePeriod('day', firstDate, today, timeZone), title: formatDay(firstDate, today) };
  const dayCount = getDayDifference(firstDate, lastDate) + 1;
  const step = Math.ceil(dayCount / MAX_DATE_TICK_COUNT);
  const dates = Array.from({ length: Math.ceil(dayCount / step) }, (_, index) =>
    addLocalDays(firstDate, index * step),
  );
  return {
    ...getDateRangeInterval(firstDate, lastDate, timeZone),
    title: `${formatDay(firstDate, today)} – ${formatDay(lastDate, today)}`,
    ticks: dates.map((date) => ({
      atMs: getDayStartMs(date, timeZone),
      label: formatLocalDate(date, 'EEE d'),
    })),
  };
}

interface OverlapPreviewProps {
  gateName: string;
  candidate: PlanCandidate;
  /** The gate's other plans. */
  plans: readonly DispatchPlan[];
  conflicts: readonly DispatchPlan[];
  nowMs: number;
  onMove: (interval: Interval) => void;
}

/** Draws the draft on its gate's lane, names any conflict and offers the next free interval. */
export function OverlapPreview({
  gateName,
  candidate,
  plans,
  conflicts,
  nowMs,
  onMove,
}: OverlapPreviewProps): ReactNode {
  const { timeZone } = useDistrict();
  const today = toLocalDate(nowMs, timeZone);
  const period = getEnclosingPeriod(candidate, today, timeZone);
  const [conflict, ...otherConflicts] = conflicts;
  const freeInterval = findNextFreeInterval(candidate, plans);
  const suffix = otherConflicts.length > 0 ? `, and ${formatCount(otherConflicts.length, 'more plan')}` : '';

  return (
    <>
      <Column gap={4}>
        <Text variant="captionStrong" color="textSecondary">
          This gate · {period.title}
        </Text>
        <TimeAxis period={period} nowMs={nowMs}>
          <PlanLane
            gateName={gateName}
            plans={plans}
            period={period}
            nowMs={nowMs}
            draft={{ ...candidate, hasConflict: Boolean(conflict) }}
          />
        </TimeAxis>
      </Column>
      {conflict && (
        <Notice
          tone="danger"
          message={`Overlaps the plan for ${conflict.targetPct}% from ${formatShortTime(conflict.startAt, nowMs, timeZone)} to ${formatShortTime(conflict.endAt, nowMs, timeZone)}, issued by ${conflict.issuedByName}${suffix}.`}
        >
          <Button
            label={`Move to ${formatInterval(freeInterval, nowMs, timeZone, today).replace('Tomorrow', 'tomorrow')}`}
            variant="secondary"
            isCompact
            onPress={() => onMove(freeInterval)}
          />
        </Notice>
      )}
    </>
  );
}
