import { createPageSchema, eventQuerySchema, eventSchema } from '@headgate/domain';
import type { ServerModule } from '../../context';
import { districtParamsSchema } from '../../plugins/authorization';
import { delayedConditionJob } from './conditions';
import { listEventsByIds } from './repository';
import { listEvents } from './service';

export const eventsModule: ServerModule = {
  jobs: [delayedConditionJob],
  streamLoaders: {
    event: async ({ db }, ids) =>
      (await listEventsByIds(db, ids)).map((row) => ({ data: eventSchema.parse(row) })),
  },
  registerRoutes(app, context) {
    app.get(
      '/districts/:districtId/events',
      {
        config: { access: 'district:read' },
        schema: {
          params: districtParamsSchema,
          querystring: eventQuerySchema,
          response: { 200: createPageSchema(eventSchema) },
        },
      },
      ({ params, query }) => listEvents(context, params.districtId, query),
    );
  },
};
