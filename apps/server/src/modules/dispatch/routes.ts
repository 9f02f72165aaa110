import {
  createPageSchema,
  dispatchSummarySchema,
  gateSchema,
  planCreateSchema,
  planDetailSchema,
  planQuerySchema,
  planSchema,
  planUpdateSchema,
} from '@headgate/domain';
import * as z from 'zod';
import type { ServerModule } from '../../context';
import {
  districtParamsSchema,
  districtResourceParamsSchema,
  idParamsSchema,
} from '../../plugins/authorization';
import { listPlansByIds } from './repository';
import { schedulerJob, setSchedulePaused } from './scheduler';
import {
  cancelPlan,
  createPlan,
  getDispatchSummary,
  getPlanDetail,
  listPlans,
  toPlan,
  updatePlan,
} from './service';

export const dispatchModule: ServerModule = {
  jobs: [schedulerJob],
  streamLoaders: {
    dispatchPlan: async ({ db, clock }, ids) =>
      (await listPlansByIds(db, ids)).map((view) => ({ data: toPlan(view, clock.now()) })),
  },
  registerRoutes(app, context) {
    app.get(
      '/districts/:districtId/dispatch-plans',
      {
        config: { access: 'district:read' },
        schema: {
          params: districtParamsSchema,
          querystring: planQuerySchema,
          response: { 200: createPageSchema(planSchema) },
        },
      },
      ({ params, query }) => listPlans(context, params.districtId, query),
    );

    app.get(
      '/districts/:districtId/dispatch-summary',
      {
        config: { access: 'district:read' },
        schema: { params: districtParamsSchema, response: { 200: dispatchSummarySchema } },
      },
      ({ params }) => getDispatchSummary(context, params.districtId),
    );

    app.post(
      '/districts/:districtId/dispatch-plans',
      {
        config: { access: 'plan:manage' },
        schema: {
          params: districtParamsSchema,
          body: planCreateSchema,
          response: { 200: planDetailSchema, 201: planDetailSchema },
        },
      },
      async ({ actor, params, body }, reply) => {
        const { plan, isReplay } = await createPlan(context, actor, params.districtId, body);
        return reply.code(isReplay ? 200 : 201).send(plan);
      },
    );

    app.get(
      '/districts/:districtId/dispatch-plans/:id',
      {
        config: { access: 'district:read' },
        schema: { params: districtResourceParamsSchema, response: { 200: planDetailSchema } },
      },
      ({ params }) => getPlanDetail(context.db, params, context.clock.now()),
    );

    app.patch(
      '/districts/:districtId/dispatch-plans/:id',
      {
        config: { access: 'plan:manage' },
        schema: {
          params: districtResourceParamsSchema,
          body: planUpdateSchema,
          response: { 200: planDetailSchema },
        },
      },
      ({ actor, params, body }) => updatePlan(context, actor, params, body),
    );

    app.post(
      '/districts/:districtId/dispatch-plans/:id/cancel',
      {
        config: { access: 'plan:manage' },
        schema: { params: districtResourceParamsSchema, response: { 200: planDetailSchema } },
      },
      ({ actor, params }) => cancelPlan(context, actor, params),
    );

    app.put(
      '/gates/:id/schedule',
      {
        config: { access: 'plan:manage' },
        schema: {
          params: idParamsSchema,
          body: z.object({ paused: z.boolean() }),
          response: { 200: gateSchema },
        },
      },
      ({ actor, params, body }) => setSchedulePaused(context, actor, params.id, body.paused),
    );
  },
};
