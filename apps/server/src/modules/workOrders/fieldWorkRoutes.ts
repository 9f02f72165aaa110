import {
  checkInCreateSchema,
  checkInSchema,
  createPageSchema,
  idSchema,
  pageQuerySchema,
  trackBatchResultSchema,
  trackBatchSchema,
  trackPointSchema,
  trackSchema,
} from '@headgate/domain';
import * as z from 'zod';
import type { HttpServer, ServerContext } from '../../context';
import { districtParamsSchema, districtResourceParamsSchema } from '../../plugins/authorization';
import { addTrackPoints, createCheckIn } from './fieldWork';
import { listCheckInPage, listTrackPoints } from './fieldWorkRepository';
import { getOrder, getTrack } from './service';

export function registerFieldWorkRoutes(app: HttpServer, context: ServerContext): void {
  const { db } = context;

  app.get(
    '/districts/:districtId/check-ins',
    {
      config: { access: 'workOrder:read' },
      schema: {
        params: districtParamsSchema,
        querystring: pageQuerySchema.extend({ workOrderId: idSchema }),
        response: { 200: createPageSchema(checkInSchema) },
      },
    },
    async ({ actor, params, query }) => {
      const order = await getOrder(db, actor, { ...params, id: query.workOrderId });
      return listCheckInPage(db, order.id, query);
    },
  );

  app.post(
    '/districts/:districtId/check-ins',
    {
      config: { access: 'workOrder:perform' },
      schema: {
        params: districtParamsSchema,
        body: checkInCreateSchema,
        response: { 200: checkInSchema, 201: checkInSchema },
      },
    },
    async ({ actor, params, body }, reply) => {
      const { checkIn, isReplay } = await createCheckIn(context, actor, params.districtId, body);
      return reply.code(isReplay ? 200 : 201).send(checkIn);
    },
  );

  app.get(
    '/districts/:districtId/track-points',
    {
      config: { access: 'workOrder:read' },
      schema: {
        params: districtParamsSchema,
        querystring: z.object({ workOrderId: idSchema }),
        response: { 200: createPageSchema(trackPointSchema) },
      },
    },
    async ({ actor, params, query }) => {
      const order = await getOrder(db, actor, { ...params, id: query.workOrderId });
      return { items: await listTrackPoints(db, order.id) };
    },
  );

  app.post(
    '/districts/:districtId/track-points',
    {
      config: { access: 'workOrder:perform' },
      schema: {
        params: districtParamsSchema,
        body: trackBatchSchema,
        response: { 200: trackBatchResultSchema, 201: trackBatchResultSchema },
      },
    },
    async ({ actor, params, body }, reply) => {
      const result = await addTrackPoints(context, actor, params.districtId, body);
      return reply.code(result.acceptedCount > 0 ? 201 : 200).send(result);
    },
  );

  app.get(
    '/districts/:districtId/work-orders/:id/track',
    {
      config: { access: 'workOrder:read' },
      schema: { params: districtResourceParamsSchema, response: { 200: trackSchema } },
    },
    async ({ actor, params }) => getTrack(db, (await getOrder(db, actor, params)).id),
  );
}
