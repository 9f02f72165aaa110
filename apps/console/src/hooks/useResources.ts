import { type Camera, compareByName, type Gate, type Station, type User } from '@headgate/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDistrict } from '@/contexts/SessionContext';
import { fetchSession } from '@/services/accountApi';
import { getCameraApi, getGateApi, getStationApi, userApi } from '@/services/resourceApi';
import { type Session, SESSION_QUERY_KEY } from '@/services/session';

export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'dataUpdatedAt'>;

export interface Inventory {
  stations: Station[];
  gates: Gate[];
  cameras: Camera[];
}

/** The data is null before a sign-in and after a sign-out. */
export function useSessionQuery(): QueryState<Session | null> {
  return useQuery({ queryKey: [SESSION_QUERY_KEY], queryFn: fetchSession });
}

export function useStations(options?: { refetchInterval: number }): QueryState<Station[]> {
  const { id } = useDistrict();
  return useQuery({ queryKey: [id, 'station'], queryFn: getStationApi(id).listAll, ...options });
}

export function useStationOptions(): { value: string; label: string }[] {
  const stations = useStations().data;
  return useMemo(
    () => stations?.toSorted(compareByName).map(({ id, name }) => ({ value: id, label: name })) ?? [],
    [stations],
  );
}

export function useGates(): QueryState<Gate[]> {
  const { id } = useDistrict();
  return useQuery({ queryKey: [id, 'gate'], queryFn: getGateApi(id).listAll });
}

export function useCameras(): QueryState<Camera[]> {
  const { id } = useDistrict();
  return useQuery({ queryKey: [id, 'camera'], queryFn: getCameraApi(id).listAll });
}

export function useUsers(): QueryState<User[]> {
  return useQuery({ queryKey: ['user'], queryFn: userApi.listAll });
}

/** Has data once every query has, and is as old as the oldest of them. */
export function combineQueries<Data extends object>(queries: {
  [Key in keyof Data]: QueryState<Data[Key]>;
}): QueryState<Data> {
  const entries = Object.entries<QueryState<unknown>>(queries);
  const states = entries.map(([, state]) => state);
  const hasData = states.every(({ data }) => data !== undefined);
  return {
    data: hasData ? (Object.fromEntries(entries.map(([key, { data }]) => [key, data])) as Data) : undefined,
    error: states.find(({ error }) => error)?.error ?? null,
    dataUpdatedAt: Math.min(...states.map(({ dataUpdatedAt }) => dataUpdatedAt)),
  };
}

export function useInventory(): QueryState<Inventory> {
  return combineQueries<Inventory>({ stations: useStations(), gates: useGates(), cameras: useCameras() });
}
