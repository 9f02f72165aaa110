import {
  createPageSchema,
  districtCreateSchema,
  districtSchema,
  districtUpdateSchema,
  pageQuerySchema,
} from '@headgate/domain';
import type { ServerModule } from '../../context';
import { districtParamsSchema } from '../../plugins/authorization';
import { createDistrict, listDistricts, updateDistrict } from './service';

export const districtsModule: ServerModule = {
  registerRoutes(app, context) {
    app.get(
      '/districts',
      {
        config: { access: 'district:read' },
        schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(districtSchema) } },
      },
      ({ actor, query }) => listDistricts(context, actor, query),
    );

    app.post(
      '/districts',
      {
        config: { access: 'system:administer' },
        schema: { body: districtCreateSchema, response: { 201: districtSchema } },
      },
      async ({ body }, reply) => reply.code(201).send(await createDistrict(context, body)),
    );

    app.patch(
      '/districts/:districtId',
      {
        config: { access: 'system:administer' },
        schema: {
          params: districtParamsSchema,
          body: districtUpdateSchema,
          response: { 200: districtSchema },
        },
      },
      ({ params, body }) => updateDistrict(context, params.districtId, body),
    );
  },
};
