import { tileMetadataSchema } from '@headgate/domain';
import * as z from 'zod';
import type { ServerModule } from '../../context';
import { requireFound } from '../../errors';

const MAX_ZOOM = 24;
const tileIndexSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** MAX_ZOOM);
const tileParamsSchema = z.object({
  z: tileIndexSchema.max(MAX_ZOOM),
  x: tileIndexSchema,
  y: tileIndexSchema,
});

export const tilesModule: ServerModule = {
  registerRoutes(app, { tileSource, config }) {
    app.get(
      '/tiles/metadata',
      { config: { access: 'public' }, schema: { response: { 200: tileMetadataSchema } } },
      () => Promise.resolve({ maxZoom: tileSource.maxZoom, attribution: config.tileAttribution }),
    );

    app.get(
      '/tiles/:z/:x/:y.png',
      { config: { access: 'public' }, logLevel: 'warn', schema: { params: tileParamsSchema } },
      async ({ params }, reply) => {
        const tile = requireFound(
          await tileSource.getTile(params),
          'tile',
          `${params.z}/${params.x}/${params.y}`,
        );
        return reply.type('image/png').header('cache-control', 'public, max-age=604800').send(tile);
      },
    );
  },
};
