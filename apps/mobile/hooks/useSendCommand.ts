import type { CommandRequest, Gate, GateCommand } from '@headgate/domain';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { sendCommand } from '@/services/gateApi';
import { generateId } from '@/utils/ids';

export function useSendCommand({
  id: gateId,
  districtId,
}: Gate): UseMutationResult<GateCommand, Error, CommandRequest> {
  const queryClient = useQueryClient();
  const lastAttempt = useRef({ json: '', id: '' });
  const queryKey = [districtId, 'gate'];

  return useMutation({
    mutationFn(request) {
      // Confirming the same command again reuses its id, so that a lost response cannot move the gate twice.
      const json = JSON.stringify(request);
      if (json !== lastAttempt.current.json) lastAttempt.current = { json, id: generateId() };
      return sendCommand(gateId, { ...request, id: lastAttempt.current.id });
    },
    onSuccess(command) {
      // The stream may already have delivered a later state of this command.
      queryClient.setQueryData<Gate[]>(queryKey, (gates) =>
        gates?.map((gate) =>
          gate.id === gateId && (gate.lastCommand?.sentAt ?? '') < command.sentAt
            ? { ...gate, lastCommandId: command.id, lastCommand: command }
            : gate,
        ),
      );
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
