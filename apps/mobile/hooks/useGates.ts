import { type Gate, type GateCommand, SECOND_MS } from '@headgate/domain';
import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useDistrict } from '@/contexts/SessionContext';
import { isLiveStore } from '@/services/connection';
import { fetchCommand, fetchGates, fetchRecentCommands } from '@/services/gateApi';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

export function useGates<Result = Gate[]>(select?: (gates: Gate[]) => Result): UseQueryResult<Result> {
  const districtId = useDistrict().id;
  return useQuery({
    queryKey: [districtId, 'gate'],
    queryFn: () => fetchGates(districtId),
    refetchInterval: ({ state }) =>
      !isLiveStore.getValue() && state.data?.some((gate) => gate.state === 'moving') && POLL_INTERVAL_MS,
    select,
  });
}

/** `data` is null if the gate does not exist. */
export function useGate(gateId: string | undefined): UseQueryResult<Gate | null> {
  return useGates((gates) => gates.find(({ id }) => id === gateId) ?? null);
}

export function useRecentCommands({ districtId, id }: Gate, limit: number): UseQueryResult<GateCommand[]> {
  return useQuery({
    queryKey: [districtId, 'gateCommand', id, limit],
    queryFn: () => fetchRecentCommands(districtId, id, limit),
  });
}

/** Polls the gate's pending command, so that its outcome shows even when the event stream is down. */
export function usePendingCommandPolling({ districtId, lastCommand }: Gate): void {
  const queryClient = useQueryClient();
  const commandId = lastCommand?.status === 'pending' ? lastCommand.id : undefined;

  async function pollCommand(id: string): Promise<GateCommand> {
    const command = await fetchCommand(id);
    if (command.status !== 'pending') await queryClient.invalidateQueries({ queryKey: [districtId] });
    return command;
  }

  useQuery({
    queryKey: ['pendingCommand', commandId],
    queryFn: commandId ? () => pollCommand(commandId) : skipToken,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
    meta: { isTransient: true },
  });
}
