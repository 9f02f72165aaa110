import { findCheckInViolation, getDistanceM, type WorkOrder } from '@headgate/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useCurrentFix } from '@/hooks/useLocation';
import { useOpenCheckIn } from '@/hooks/useOpenCheckIn';
import type { DisplayedPoint } from '@/hooks/useOrderProgress';

/** Offers the check-in at the nearest point in range, whose row may be far down the list. */
export function ArrivalNotice({
  order,
  openPoints,
}: {
  order: WorkOrder;
  openPoints: DisplayedPoint[];
}): ReactNode {
  const fix = useCurrentFix();
  const openCheckIn = useOpenCheckIn(order);
  if (!fix) return null;
  const [nearest] = openPoints
    .map((point) => ({ point, distanceM: getDistanceM(fix, point) }))
    .sort((first, second) => first.distanceM - second.distanceM);
  if (!nearest || findCheckInViolation(nearest.distanceM, fix.accuracyM)) return null;
  return (
    <Notice
      tone="primary"
      icon={MapPin}
      message={`You are at ${nearest.point.name}`}
      actionLabel="Check in"
      onPress={() => openCheckIn(nearest.point, fix)}
    />
  );
}
