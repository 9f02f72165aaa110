import {
  type CommandRequest,
  type Gate,
  type GateCommand,
  type GateCreate,
  type GateUpdate,
  toIsoString,
} from '@headgate/domain';
import { api, fetchPage, REQUEST_TIMEOUT_MS } from './apiClient';
import { isOutcomeUnknown } from './requestError';
import { getServerTimeMs } from './serverClock';

export async function fetchGates(districtId: string): Promise<Gate[]> {
  return (await fetchPage<Gate>(`/districts/${districtId}/gates`)).items;
}

export async function createGate(districtId: string, values: GateCreate): Promise<Gate> {
  return (await api.post<Gate>(`/districts/${districtId}/gates`, values)).data;
}

export async function updateGate({ districtId, id }: Gate, values: GateUpdate): Promise<Gate> {
  return (await api.patch<Gate>(`/districts/${districtId}/gates/${id}`, values)).data;
}

export async function deleteGate({ districtId, id }: Gate): Promise<void> {
  await api.delete(`/districts/${districtId}/gates/${id}`);
}

export async function fetchCommand(id: string): Promise<GateCommand> {
  return (await api.get<GateCommand>(`/gate-commands/${id}`)).data;
}

export async function fetchRecentCommands(
  districtId: string,
  gateId: string,
  limit: number,
): Promise<GateCommand[]> {
  return (await fetchPage<GateCommand>(`/districts/${districtId}/gate-commands`, { gateId, limit })).items;
}

/** Sends the command once. After a lost response it asks whether the command exists, and never resends it. */
export async function sendCommand(
  gateId: string,
  request: CommandRequest & { id: string },
): Promise<GateCommand> {
  const validUntil = toIsoString(getServerTimeMs() + REQUEST_TIMEOUT_MS);
  try {
    return (await api.post<GateCommand>(`/gates/${gateId}/commands`, { ...request, validUntil })).data;
  } catch (error) {
    if (!isOutcomeUnknown(error)) throw error;
    return fetchCommand(request.id).catch(() => {
      throw error;
    });
  }
}

export async function setSchedulePaused(gateId: string, paused: boolean): Promise<Gate> {
  return (await api.put<Gate>(`/gates/${gateId}/schedule`, { paused })).data;
}
