import {
  createPageSchema,
  eventIdsSchema,
  eventQuerySchema,
  eventSchema,
  eventSummarySchema,
} from '@headgate/domain';
import type { ServerModule } from '../../context';
import { districtParamsSchema, districtResourceParamsSchema } from '../../plugins/authorization';
import { delayedConditionJob, heartbeatJob } from './conditions';
import { countOutstandingEvents, listEventsByIds } from './repository';
import { acknowledgeEvent, acknowledgeEvents, getEvent, listEvents } from './service';

export const eventsModule: ServerModule = {
  jobs: [heartbeatJob, delayedConditionJob],
  streamLoaders: {
    event: async ({ db }, ids) =>
      (await listEventsByIds(db, ids)).map((row) => ({ data: eventSchema.parse(row) })),
  },
  registerRoutes(app, context) {
    const listSchema = { params: districtParamsSchema, response: { 200: createPageSchema(eventSchema) } };
    const itemSchema = { params: districtResourceParamsSchema, response: { 200: eventSchema } };

    app.get(
      '/districts/:districtId/events',
      { config: { access: 'district:read' }, schema: { ...listSchema, querystring: eventQuerySchema } },
      ({ params, query }) => listEvents(context, params.districtId, query),
    );

    app.get(
      '/districts/:districtId/event-summary',
      {
        config: { access: 'district:read' },
        schema: { params: districtParamsSchema, response: { 200: eventSummarySchema } },
      },
      async ({ params }) => ({
        outstandingCount: await countOutstandingEvents(context.db, params.districtId),
      }),
    );

    app.get(
      '/districts/:districtId/events/:id',
      { config: { access: 'district:read' }, schema: itemSchema },
      ({ params }) => getEvent(context, params),
    );

    app.post(
      '/districts/:districtId/events/:id/acknowledge',
      { config: { access: 'event:acknowledge' }, schema: itemSchema },
      ({ actor, params }) => acknowledgeEvent(context, actor, params),
    );

    app.post(
      '/districts/:districtId/events/acknowledge',
      { config: { access: 'event:acknowledge' }, schema: { ...listSchema, body: eventIdsSchema } },
      async ({ actor, params, body }) => ({
        items: await acknowledgeEvents(context, actor, params.districtId, body.eventIds),
      }),
    );
  },
};
