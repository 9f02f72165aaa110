import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS, toIsoString, type TrackPointCreate } from '@headgate/domain';
import type { Actor, ServerContext } from '@headgate/server/context';
import { requireFound } from '@headgate/server/errors';
import { encodeImage } from '@headgate/server/modules/media/images';
import { storeImage } from '@headgate/server/modules/media/service';
import { addTrackPoints, createCheckIn } from '@headgate/server/modules/workOrders/fieldWork';
import { createOrder, transitionOrder } from '@headgate/server/modules/workOrders/service';
import { demoStations } from '../demo/district';
import { type Point, toCoordinates } from '../demo/geography';
import { sampleNoise } from '../demo/noise';
import { findCanalRoute, resamplePath } from '../demo/routes';
import { type DemoOrder, demoOrders, type DemoStop } from '../demo/workOrders';
import { renderFrame } from '../simulator/camera/scene';
import type { SceneName } from '../simulator/camera/structures';
import type { DemoDistrict } from './demoDistrict';

/** 24 km/h on the bank road. */
const STEP_KM = 0.06;
const STEP_MS = 9 * SECOND_MS;
const STOP_STEP_COUNT = 30;
const BANK_OFFSET_KM = 0.02;

function getStation(demo: DemoDistrict, { stationName }: DemoStop): { id: string; point: Point } {
  const { point } = requireFound(
    demoStations.find(({ name }) => name === stationName),
    'station',
    stationName,
  );
  return { id: requireFound(demo.stations.get(stationName), 'station', stationName).id, point };
}

function createTrackPoint([x, y]: Point, timeMs: number): TrackPointCreate {
  const noise = sampleNoise(3 * y, 6);
  return {
    id: randomUUID(),
    at: toIsoString(timeMs),
    ...toCoordinates([x + BANK_OFFSET_KM * (1 + noise / 2), y]),
    accuracyM: Math.round(8 + 3 * noise),
  };
}

async function storePhoto(context: ServerContext, actor: Actor, scene: SceneName): Promise<string> {
  const frame = renderFrame({ scene, position: { pan: 0.05, tilt: -0.2, zoom: 0.4 }, width: 1280 });
  const image = await encodeImage(await frame.jpeg().toBuffer());
  return (await context.runTransaction((tx) => storeImage(tx, context, image, { uploadedBy: actor.id }))).id;
}

/** Drives along the canals from stop to stop, checks in at each, and returns the end time. */
async function seedRound(
  demo: DemoDistrict,
  actor: Actor,
  workOrderId: string,
  stops: DemoStop[],
  startMs: number,
): Promise<number> {
  let timeMs = startMs;
  let previousPoint: Point | undefined;
  for (const stop of stops) {
    const { id: stationId, point } = getStation(demo, stop);
    const path = resamplePath(findCanalRoute(previousPoint ?? point, point), STEP_KM);
    const points = [...path, ...Array<Point>(STOP_STEP_COUNT).fill(point)].map((vertex) =>
      createTrackPoint(vertex, (timeMs += STEP_MS)),
    );
    const context = demo.getContextAt(timeMs);
    await addTrackPoints(context, actor, demo.id, { workOrderId, points });
    await createCheckIn(context, actor, demo.id, {
      ...createTrackPoint(point, timeMs),
      workOrderId,
      stationId,
      note: stop.note,
      photoRef: stop.photo && (await storePhoto(context, actor, stop.photo)),
    });
    previousPoint = point;
  }
  return timeMs;
}

async function seedOrder(
  demo: DemoDistrict,
  { title, note, status, stops, ...plan }: DemoOrder,
): Promise<void> {
  const [lead, inspector] = await Promise.all([demo.getActor('lead'), demo.getActor(plan.assignee)]);
  const startMs = demo.context.clock.now() + Math.round(plan.startHours * HOUR_MS);
  const { order } = await createOrder(demo.getContextAt(startMs - HOUR_MS), lead, demo.id, {
    title,
    note,
    assigneeId: inspector.id,
    pointIds: stops.map((stop) => getStation(demo, stop).id),
    dueAt: toIsoString((Math.ceil(startMs / HOUR_MS) + plan.allowedHours) * HOUR_MS),
  });
  if (status === 'assigned') return;

  await transitionOrder(demo.getContextAt(startMs), inspector, order, 'accepted');
  const endMs = await seedRound(demo, inspector, order.id, stops.slice(0, plan.visitedCount), startMs);
  if (status === 'accepted') return;
  await transitionOrder(
    demo.getContextAt(endMs + MINUTE_MS),
    status === 'cancelled' ? lead : inspector,
    order,
    status,
  );
}

export async function seedWorkOrders(demo: DemoDistrict): Promise<void> {
  for (const order of demoOrders) await seedOrder(demo, order);
}
