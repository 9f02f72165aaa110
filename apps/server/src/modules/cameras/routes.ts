import { cameraCreateSchema, cameraSchema, cameraUpdateSchema, createPageSchema } from '@headgate/domain';
import * as z from 'zod';
import type { ServerModule } from '../../context';
import { districtParamsSchema, districtResourceParamsSchema } from '../../plugins/authorization';
import { listCamerasByIds, listDistrictCameras } from './repository';
import { archiveCamera, createCamera, getCamera, toCamera, updateCamera } from './service';

export const camerasModule: ServerModule = {
  streamLoaders: {
    camera: async ({ db }, ids) => (await listCamerasByIds(db, ids)).map((row) => ({ data: toCamera(row) })),
  },
  registerRoutes(app, context) {
    const { db } = context;

    app.get(
      '/districts/:districtId/cameras',
      {
        config: { access: 'district:read' },
        schema: { params: districtParamsSchema, response: { 200: createPageSchema(cameraSchema) } },
      },
      async ({ params }) => ({ items: (await listDistrictCameras(db, params.districtId)).map(toCamera) }),
    );

    app.post(
      '/districts/:districtId/cameras',
      {
        config: { access: 'system:administer' },
        schema: { params: districtParamsSchema, body: cameraCreateSchema, response: { 201: cameraSchema } },
      },
      async ({ params, body }, reply) =>
        reply.code(201).send(await createCamera(context, params.districtId, body)),
    );

    app.get(
      '/districts/:districtId/cameras/:id',
      {
        config: { access: 'district:read' },
        schema: { params: districtResourceParamsSchema, response: { 200: cameraSchema } },
      },
      ({ params }) => getCamera(db, params),
    );

    app.patch(
      '/districts/:districtId/cameras/:id',
      {
        config: { access: 'system:administer' },
        schema: {
          params: districtResourceParamsSchema,
          body: cameraUpdateSchema,
          response: { 200: cameraSchema },
        },
      },
      ({ params, body }) => updateCamera(context, params, body),
    );

    app.delete(
      '/districts/:districtId/cameras/:id',
      {
        config: { access: 'system:administer' },
        schema: { params: districtResourceParamsSchema, response: { 204: z.undefined() } },
      },
      async ({ params }, reply) => {
        await archiveCamera(context, params);
        return reply.code(204).send();
      },
    );
  },
};
