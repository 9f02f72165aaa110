import { type Camera, type Page, type PtzVelocity, SECOND_MS, type Snapshot } from '@headgate/domain';
import { api, fetchPage } from './apiClient';

/** The server gives a camera 4 s. Waiting much longer would only hold back the user's next movement. */
const PTZ_TIMEOUT_MS = 6 * SECOND_MS;

export async function fetchCameras(districtId: string): Promise<Camera[]> {
  return (await fetchPage<Camera>(`/districts/${districtId}/cameras`)).items;
}

export function fetchSnapshotPage(cameraId: string, cursor: string | null): Promise<Page<Snapshot>> {
  return fetchPage(`/cameras/${cameraId}/snapshots`, { cursor });
}

export async function sendPtz(cameraId: string, velocity: PtzVelocity): Promise<void> {
  await api.post(`/cameras/${cameraId}/ptz`, velocity, { timeout: PTZ_TIMEOUT_MS });
}
