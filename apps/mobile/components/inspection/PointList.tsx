import {
  type Coordinates,
  findCheckInViolation,
  formatDistance,
  getDistanceM,
  type LocationFix,
  MAX_CHECK_IN_ACCURACY_M,
  MAX_CHECK_IN_DISTANCE_M,
  type WorkOrder,
} from '@headgate/domain';
import type { ReactNode } from 'react';
import { ListCard } from '@/components/ui/ListCard';
import { useCurrentFix, useLocationAccess } from '@/hooks/useLocation';
import { useOpenCheckIn } from '@/hooks/useOpenCheckIn';
import type { DisplayedPoint } from '@/hooks/useOrderProgress';
import { CheckInRow } from './CheckInRow';
import { OpenPointRow } from './OpenPointRow';

/** Returns the live distance with the reason against a check-in, or with the fix that allows one. */
function getAvailability(
  point: Coordinates,
  fix: LocationFix,
): { subtitle: string; allowedFix?: LocationFix } {
  const distanceM = getDistanceM(fix, point);
  const distanceText = `${formatDistance(distanceM)} away`;
  const accuracyText = `${distanceText} · GPS ±${formatDistance(fix.accuracyM)}`;
  switch (findCheckInViolation(distanceM, fix.accuracyM)) {
    case 'DISTANCE_EXCEEDED':
      return { subtitle: `${distanceText} · get within ${formatDistance(MAX_CHECK_IN_DISTANCE_M)}` };
    case 'ACCURACY_INSUFFICIENT':
      return { subtitle: `${accuracyText}, needs ±${formatDistance(MAX_CHECK_IN_ACCURACY_M)} or better` };
    case null:
      return { subtitle: accuracyText, allowedFix: fix };
  }
}

interface PointListProps {
  order: WorkOrder;
  points: DisplayedPoint[];
  /** True while the user is working on this order. */
  isActive: boolean;
}

export function PointList({ order, points, isActive }: PointListProps): ReactNode {
  const currentFix = useCurrentFix();
  const { data: access = 'granted' } = useLocationAccess(isActive);
  const waitingText = access === 'granted' ? 'Waiting for GPS' : 'Needs your location';
  const openCheckIn = useOpenCheckIn(order);

  return (
    <ListCard>
      {points.map((point, index) =>
        point.checkIn ? (
          <CheckInRow key={point.stationId} name={point.name} checkIn={point.checkIn} />
        ) : (
          <OpenPointRow
            key={point.stationId}
            point={point}
            pointNumber={index + 1}
            subtitle={isActive ? waitingText : 'Not checked in'}
            {...(isActive && currentFix && getAvailability(point, currentFix))}
            onCheckIn={isActive ? openCheckIn : undefined}
          />
        ),
      )}
    </ListCard>
  );
}
