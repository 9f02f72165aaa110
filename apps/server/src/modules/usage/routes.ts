import { usageQuerySchema, usageSchema } from '@headgate/domain';
import type { ServerModule } from '../../context';
import { districtParamsSchema } from '../../plugins/authorization';
import { getUsage } from './service';

export const usageModule: ServerModule = {
  registerRoutes(app, context) {
    app.get(
      '/districts/:districtId/usage',
      {
        config: { access: 'district:read' },
        schema: {
          params: districtParamsSchema,
          querystring: usageQuerySchema,
          response: { 200: usageSchema },
        },
      },
      ({ params, query }) => getUsage(context, params.districtId, query),
    );
  },
};
