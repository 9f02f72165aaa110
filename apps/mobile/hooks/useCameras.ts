import { type Camera, compareByName, type Snapshot } from '@headgate/domain';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDistrict } from '@/contexts/SessionContext';
import { fetchCameras, fetchSnapshotPage } from '@/services/cameraApi';
import { flattenPages } from '@/utils/collections';

/** Returns the cameras of one station or of the whole district, by name. */
export function useCameras(stationId?: string): UseQueryResult<Camera[]> {
  const districtId = useDistrict().id;
  return useQuery({
    queryKey: [districtId, 'camera'],
    queryFn: () => fetchCameras(districtId),
    select: (cameras) =>
      cameras.filter((camera) => !stationId || camera.stationId === stationId).sort(compareByName),
  });
}

/** Newest first. */
export function useSnapshots({ districtId, id, snapshotCount }: Camera): UseInfiniteQueryResult<Snapshot[]> {
  const queryClient = useQueryClient();
  // The event stream announces a new snapshot through the camera's count.
  useEffect(
    () => void queryClient.invalidateQueries({ queryKey: [districtId, 'snapshot', id] }),
    [queryClient, districtId, id, snapshotCount],
  );
  return useInfiniteQuery({
    queryKey: [districtId, 'snapshot', id],
    queryFn: ({ pageParam }) => fetchSnapshotPage(id, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
  });
}
