import {
  createPageSchema,
  ingestResultSchema,
  readingBatchSchema,
  readingQuerySchema,
  readingSchema,
  sparklineSchema,
} from '@headgate/domain';
import type { ServerModule } from '../../context';
import { districtParamsSchema, districtResourceParamsSchema } from '../../plugins/authorization';
import { createAppendState } from './ingest';
import { listReadings } from './repository';
import { getSparkline, ingestReadings } from './service';

export const readingsModule: ServerModule = {
  registerRoutes(app, context) {
    const appendState = createAppendState(context);
    app.post(
      '/device/readings',
      {
        config: { access: 'device' },
        logLevel: 'warn',
        // No browser renders this response, and those headers would be most of it on a logger's metered link.
        helmet: false,
        schema: { body: readingBatchSchema, response: { 200: ingestResultSchema } },
      },
      ({ device, body }) => ingestReadings(context, device.stationId, body.readings, appendState),
    );

    app.get(
      '/districts/:districtId/readings',
      {
        config: { access: 'district:read' },
        schema: {
          params: districtParamsSchema,
          querystring: readingQuerySchema,
          response: { 200: createPageSchema(readingSchema) },
        },
      },
      ({ params, query }) => listReadings(context.db, params.districtId, query),
    );

    app.get(
      '/districts/:districtId/stations/:id/sparkline',
      {
        config: { access: 'district:read' },
        schema: { params: districtResourceParamsSchema, response: { 200: sparklineSchema } },
      },
      ({ params }) => getSparkline(context, params),
    );
  },
};
