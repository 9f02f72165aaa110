import {
  cameraCreateSchema,
  cameraSchema,
  cameraUpdateSchema,
  createPageSchema,
  pageQuerySchema,
  ptzVelocitySchema,
  snapshotCreateSchema,
  snapshotSchema,
} from '@headgate/domain';
import * as z from 'zod';
import type { ServerModule } from '../../context';
import {
  districtParamsSchema,
  districtResourceParamsSchema,
  idParamsSchema,
} from '../../plugins/authorization';
import { imageUploadSchema, registerImageUploads } from '../media/uploads';
import { cameraProbeJob } from './probe';
import { ptzWatchdogJob, steerCamera } from './ptz';
import { listCamerasByIds, listDistrictCameras } from './repository';
import {
  archiveCamera,
  createCamera,
  getAccessibleCamera,
  getCamera,
  toCamera,
  updateCamera,
} from './service';
import { listSnapshots } from './snapshotRepository';
import { createSnapshot } from './snapshots';

export const camerasModule: ServerModule = {
  jobs: [ptzWatchdogJob, cameraProbeJob],
  streamLoaders: {
    camera: async ({ db }, ids) => (await listCamerasByIds(db, ids)).map((row) => ({ data: toCamera(row) })),
  },
  async registerRoutes(app, context) {
    const { db } = context;
    await registerImageUploads(app);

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

    app.post(
      '/cameras/:id/ptz',
      {
        config: { access: 'camera:operate' },
        schema: { params: idParamsSchema, body: ptzVelocitySchema, response: { 200: ptzVelocitySchema } },
      },
      async ({ actor, params, body }) => {
        await steerCamera(context, await getAccessibleCamera(db, actor, params.id), body);
        return body;
      },
    );

    app.get(
      '/cameras/:id/snapshots',
      {
        config: { access: 'district:read' },
        schema: {
          params: idParamsSchema,
          querystring: pageQuerySchema,
          response: { 200: createPageSchema(snapshotSchema) },
        },
      },
      async ({ actor, params, query }) =>
        listSnapshots(db, (await getAccessibleCamera(db, actor, params.id)).id, query),
    );

    app.post(
      '/cameras/:id/snapshots',
      {
        config: { access: 'camera:operate' },
        schema: {
          params: idParamsSchema,
          consumes: ['multipart/form-data'],
          body: imageUploadSchema.extend(snapshotCreateSchema.shape),
          response: { 200: snapshotSchema, 201: snapshotSchema },
        },
      },
      async ({ actor, params, body }, reply) => {
        const { snapshot, isReplay } = await createSnapshot(context, actor, params.id, body);
        return reply.code(isReplay ? 200 : 201).send(snapshot);
      },
    );
  },
};
