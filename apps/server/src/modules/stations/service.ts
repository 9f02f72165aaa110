import {
  evaluateStation,
  type Station,
  type StationCreate,
  type StationUpdate,
  toIsoString,
} from '@headgate/domain';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db/client';
import type { DistrictResourceKey } from '../../plugins/authorization';
import { generateToken, hashToken } from '../auth/secrets';
import { lockStationCameras } from '../cameras/repository';
import { archiveLockedCamera } from '../cameras/service';
import { syncConditions } from '../events/conditions';
import { lockStationGates } from '../gates/repository';
import { archiveLockedGate } from '../gates/service';
import { assertNoOpenWorkOrder } from '../workOrders/service';
import { monitorStation } from './monitoring';
import * as repository from './repository';

export function toStation(row: repository.StationView, nowMs: number): Station {
  const { id, districtId, name, lat, lng, kind, levelMax, flowMax, billable, flowAt, levelAt, hasDeviceKey } =
    row;
  const { status, flowM3s, levelM } = evaluateStation(row, nowMs);
  const lastReadingAt = (flowAt ?? '') > (levelAt ?? '') ? flowAt : levelAt;
  return {
    id,
    districtId,
    name,
    lat,
    lng,
    kind,
    status,
    levelMax,
    flowMax,
    billable,
    lastReadingAt,
    flowM3s,
    flowAt,
    levelM,
    levelAt,
    hasDeviceKey,
  };
}

async function publishStation(tx: Transaction, key: DistrictResourceKey, nowMs: number): Promise<Station> {
  tx.publishChange({ topic: 'station', districtId: key.districtId, ids: [key.id] });
  return toStation(await repository.getStationView(tx, key), nowMs);
}

export function createStation(
  { runTransaction, clock }: ServerContext,
  districtId: string,
  input: StationCreate,
): Promise<Station> {
  return runTransaction(async (tx) =>
    publishStation(tx, await repository.insertStation(tx, { ...input, districtId }), clock.now()),
  );
}

export function updateStation(
  { runTransaction, clock }: ServerContext,
  key: DistrictResourceKey,
  input: StationUpdate,
): Promise<Station> {
  return runTransaction(async (tx) => {
    const previous = await repository.lockStation(tx, key);
    const station = { ...previous, ...input };
    const nowMs = clock.now();
    await repository.updateStationRow(tx, key.id, {
      ...input,
      ...(station.kind !== previous.kind && {
        meteringEndedAt: station.kind === 'level' ? toIsoString(nowMs) : null,
      }),
      ...(await monitorStation(tx, station, nowMs)),
    });
    return publishStation(tx, key, nowMs);
  });
}

/** Readings, usage, events and inspections keep referring to the archived row. */
export function archiveStation(
  { runTransaction, clock }: ServerContext,
  key: DistrictResourceKey,
): Promise<void> {
  return runTransaction(async (tx) => {
    const { id, districtId } = await repository.lockStation(tx, key);
    // Archiving a gate or camera locks the station's conditions, which come last in the lock order.
    const gates = await lockStationGates(tx, id);
    const cameras = await lockStationCameras(tx, id);
    const nowMs = clock.now();
    await assertNoOpenWorkOrder(tx, id);
    for (const gate of gates) await archiveLockedGate(tx, gate, nowMs);
    for (const camera of cameras) await archiveLockedCamera(tx, camera, nowMs);
    await syncConditions(tx, { districtId, stationId: id }, [], nowMs);
    await repository.deleteDeviceKey(tx, id);
    await repository.updateStationRow(tx, id, { archivedAt: toIsoString(nowMs), nextEvaluationAt: null });
    tx.publishChange({ topic: 'deletion', districtId, ids: [id] });
  });
}

/** Replaces the station's key. Only its hash is stored, so the result cannot be shown again. */
export function issueDeviceKey({ runTransaction }: ServerContext, key: DistrictResourceKey): Promise<string> {
  return runTransaction(async (tx) => {
    const { id, districtId } = await repository.lockStation(tx, key);
    const deviceKey = generateToken();
    await repository.upsertDeviceKey(tx, id, hashToken(deviceKey));
    tx.publishChange({ topic: 'station', districtId, ids: [id] });
    return deviceKey;
  });
}
