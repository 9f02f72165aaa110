import { statisticsQuerySchema, statisticsSchema } from '@headgate/domain';
import type { ServerModule } from '../../context';
import { districtParamsSchema } from '../../plugins/authorization';
import { rebuildDistrictRollups, rollupRebuildJob } from './rebuild';
import { getStatistics } from './service';

export const statisticsModule: ServerModule = {
  jobs: [rollupRebuildJob],
  registerRoutes(app, context) {
    app.get(
      '/districts/:districtId/statistics',
      {
        config: { access: 'district:read' },
        // On digits, gzip's default level takes longer than the query and saves only a few percent.
        compress: { zlibOptions: { level: 3, chunkSize: 64 * 1024 } },
        schema: {
          params: districtParamsSchema,
          querystring: statisticsQuerySchema,
          response: { 200: statisticsSchema },
        },
      },
      ({ params, query }) => getStatistics(context.db, params.districtId, query),
    );

    app.post(
      '/districts/:districtId/rollups/rebuild',
      { config: { access: 'system:administer' }, schema: { params: districtParamsSchema } },
      async ({ params }, reply) => {
        await rebuildDistrictRollups(context, params.districtId);
        return reply.code(204).send();
      },
    );
  },
};
