import type { Transaction } from '../../db/client';

export async function archiveStationCameras(
  _tx: Transaction,
  _stationId: string,
  _nowMs: number,
): Promise<void> {}
