import { createPageSchema, gateCreateSchema, gateSchema, gateUpdateSchema } from '@headgate/domain';
import * as z from 'zod';
import type { ServerModule } from '../../context';
import { districtParamsSchema, districtResourceParamsSchema } from '../../plugins/authorization';
import { listDistrictGates, listGatesByIds } from './repository';
import { archiveGate, createGate, getGate, toGate, updateGate } from './service';

export const gatesModule: ServerModule = {
  streamLoaders: {
    gate: async ({ db, clock }, ids) =>
      (await listGatesByIds(db, ids)).map((row) => ({ data: toGate(row, clock.now()) })),
  },
  registerRoutes(app, context) {
    const { db, clock } = context;

    app.get(
      '/districts/:districtId/gates',
      {
        config: { access: 'district:read' },
        schema: { params: districtParamsSchema, response: { 200: createPageSchema(gateSchema) } },
      },
      async ({ params }) => ({
        items: (await listDistrictGates(db, params.districtId)).map((row) => toGate(row, clock.now())),
      }),
    );

    app.post(
      '/districts/:districtId/gates',
      {
        config: { access: 'system:administer' },
        schema: { params: districtParamsSchema, body: gateCreateSchema, response: { 201: gateSchema } },
      },
      async ({ params, body }, reply) =>
        reply.code(201).send(await createGate(context, params.districtId, body)),
    );

    app.get(
      '/districts/:districtId/gates/:id',
      {
        config: { access: 'district:read' },
        schema: { params: districtResourceParamsSchema, response: { 200: gateSchema } },
      },
      ({ params }) => getGate(db, params, clock.now()),
    );

    app.patch(
      '/districts/:districtId/gates/:id',
      {
        config: { access: 'system:administer' },
        schema: {
          params: districtResourceParamsSchema,
          body: gateUpdateSchema,
          response: { 200: gateSchema },
        },
      },
      ({ params, body }) => updateGate(context, params, body),
    );

    app.delete(
      '/districts/:districtId/gates/:id',
      {
        config: { access: 'system:administer' },
        schema: { params: districtResourceParamsSchema, response: { 204: z.undefined() } },
      },
      async ({ params }, reply) => {
        await archiveGate(context, params);
        return reply.code(204).send();
      },
    );
  },
};
