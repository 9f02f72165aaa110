import { createPageSchema, stationCreateSchema, stationSchema, stationUpdateSchema } from '@headgate/domain';
import * as z from 'zod';
import type { ServerModule } from '../../context';
import { districtParamsSchema, districtResourceParamsSchema } from '../../plugins/authorization';
import { stationSilenceJob } from './monitoring';
import { getStationView, listDistrictStations, listStationsByIds } from './repository';
import { archiveStation, createStation, issueDeviceKey, toStation, updateStation } from './service';

export const stationsModule: ServerModule = {
  jobs: [stationSilenceJob],
  streamLoaders: {
    station: async ({ db, clock }, ids) =>
      (await listStationsByIds(db, ids)).map((row) => ({ data: toStation(row, clock.now()) })),
  },
  registerRoutes(app, context) {
    const { db, clock } = context;

    app.get(
      '/districts/:districtId/stations',
      {
        config: { access: 'district:read' },
        schema: { params: districtParamsSchema, response: { 200: createPageSchema(stationSchema) } },
      },
      async ({ params }) => ({
        items: (await listDistrictStations(db, params.districtId)).map((row) => toStation(row, clock.now())),
      }),
    );

    app.post(
      '/districts/:districtId/stations',
      {
        config: { access: 'system:administer' },
        schema: { params: districtParamsSchema, body: stationCreateSchema, response: { 201: stationSchema } },
      },
      async ({ params, body }, reply) =>
        reply.code(201).send(await createStation(context, params.districtId, body)),
    );

    app.get(
      '/districts/:districtId/stations/:id',
      {
        config: { access: 'district:read' },
        schema: { params: districtResourceParamsSchema, response: { 200: stationSchema } },
      },
      async ({ params }) => toStation(await getStationView(db, params), clock.now()),
    );

    app.patch(
      '/districts/:districtId/stations/:id',
      {
        config: { access: 'system:administer' },
        schema: {
          params: districtResourceParamsSchema,
          body: stationUpdateSchema,
          response: { 200: stationSchema },
        },
      },
      ({ params, body }) => updateStation(context, params, body),
    );

    app.delete(
      '/districts/:districtId/stations/:id',
      {
        config: { access: 'system:administer' },
        schema: { params: districtResourceParamsSchema, response: { 204: z.undefined() } },
      },
      async ({ params }, reply) => {
        await archiveStation(context, params);
        return reply.code(204).send();
      },
    );

    app.post(
      '/districts/:districtId/stations/:id/device-key',
      {
        config: { access: 'system:administer' },
        schema: {
          params: districtResourceParamsSchema,
          response: { 201: z.object({ deviceKey: z.string() }) },
        },
      },
      async ({ params }, reply) => reply.code(201).send({ deviceKey: await issueDeviceKey(context, params) }),
    );
  },
};
