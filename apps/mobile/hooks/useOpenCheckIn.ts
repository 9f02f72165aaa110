import { getDistanceM, type LocationFix, type WorkOrder } from '@headgate/domain';
import { useCallback } from 'react';
import { useAppNavigation } from '@/navigation/types';
import type { DisplayedPoint } from './useOrderProgress';

/** Returns a stable function that opens the check-in form for a point of `order`. */
export function useOpenCheckIn({
  id: workOrderId,
  districtId,
}: WorkOrder): (point: DisplayedPoint, fix: LocationFix) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (point, fix) =>
      navigation.navigate('CheckIn', {
        districtId,
        workOrderId,
        stationId: point.stationId,
        pointName: point.name,
        fix,
        distanceM: getDistanceM(fix, point),
        note: '',
        photoUri: null,
      }),
    [navigation, districtId, workOrderId],
  );
}
