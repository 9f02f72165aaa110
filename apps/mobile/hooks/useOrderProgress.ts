import {
  type CheckInCreate,
  EMPTY_TRACK,
  extendTrack,
  getDistanceM,
  type OrderDetail,
  type OrderPoint,
  SECOND_MS,
  type Track,
  type WorkOrder,
} from '@headgate/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { usePermission } from '@/contexts/SessionContext';
import { fetchTrack } from '@/services/orderApi';
import { listTrackPoints, type QueueEntry } from '@/services/queueEntries';
import { useAcceptedOrders, useQueueEntries } from './useFieldWork';

/** Track points send no stream message, so a lead's view of a round in progress polls. */
const TRACK_POLL_INTERVAL_MS = 15 * SECOND_MS;

export interface DisplayedCheckIn extends CheckInCreate {
  distanceM: number;
  /** Absent once the server has the check-in. */
  queueStatus?: 'waiting' | 'refused';
}

export interface DisplayedPoint extends Omit<OrderPoint, 'checkIn'> {
  checkIn: DisplayedCheckIn | null;
}

/** Returns the order's points, with queued check-ins counted as done. */
export function useOrderPoints(order: OrderDetail | undefined): DisplayedPoint[] {
  const entries = useQueueEntries();
  return useMemo(() => {
    if (!order) return [];
    const entriesByStation = new Map(
      entries.flatMap((entry) =>
        entry.type === 'checkIn' && entry.workOrderId === order.id ? [[entry.checkIn.stationId, entry]] : [],
      ),
    );
    return order.points.map((point) => {
      const entry = entriesByStation.get(point.stationId);
      if (point.checkIn || !entry) return point;
      const queueStatus = entry.refusal ? 'refused' : 'waiting';
      return {
        ...point,
        checkIn: { ...entry.checkIn, distanceM: getDistanceM(entry.checkIn, point), queueStatus },
      };
    });
  }, [order, entries]);
}

/** Returns the number of the order's points that are checked in, on the server or in the queue. */
export function useCheckInCount(order: WorkOrder): number {
  const storedOrder = useAcceptedOrders().find(({ id }) => id === order.id);
  const points = useOrderPoints(storedOrder);
  return storedOrder ? points.filter(({ checkIn }) => checkIn).length : order.checkInCount;
}

interface TrackState {
  serverTrack?: Track | undefined;
  entries?: readonly QueueEntry[];
  track: Track;
}

/** Returns the server's track continued with the queued points. `query` loads the server's part. */
export function useOrderTrack({ districtId, id, status, trackLengthM }: WorkOrder): {
  track: Track;
  query: UseQueryResult<Track>;
} {
  const entries = useQueueEntries();
  const canManage = usePermission('workOrder:manage');
  const query = useQuery({
    // `trackLengthM` changes when the order is closed, and when points arrive after that.
    queryKey: [districtId, 'track', id, trackLengthM],
    queryFn: () => fetchTrack({ districtId, id }),
    placeholderData: keepPreviousData,
    staleTime: 0,
    refetchInterval: canManage && status === 'accepted' && TRACK_POLL_INTERVAL_MS,
  });
  const serverTrack = query.data;

  // Accumulated across renders: a new point costs one step, and points that have been sent stay drawn.
  const [state, setState] = useState<TrackState>({ track: EMPTY_TRACK });
  if (state.entries !== entries || state.serverTrack !== serverTrack) {
    const shouldUseServerTrack =
      serverTrack && (!state.serverTrack || (serverTrack.end?.at ?? '') >= (state.track.end?.at ?? ''));
    const points = listTrackPoints(entries.filter(({ workOrderId }) => workOrderId === id));
    setState({
      serverTrack,
      entries,
      track: extendTrack(shouldUseServerTrack ? serverTrack : state.track, points),
    });
  }
  return { track: state.track, query };
}
