import {
  commandAckSchema,
  commandQuerySchema,
  commandRequestSchema,
  createPageSchema,
  deviceCommandSchema,
  gateCommandSchema,
  gateSchema,
  positionReportSchema,
  SECOND_MS,
} from '@headgate/domain';
import * as z from 'zod';
import type { HttpServer, ServerContext, ServerModule } from '../../context';
import { mapPage } from '../../db/pagination';
import { districtParamsSchema, idParamsSchema } from '../../plugins/authorization';
import { acknowledgeCommand, reportGatePosition } from './controllerReports';
import { toCommand } from './lifecycle';
import { createCommandPoller } from './longPoll';
import { listCommandPage, listCommandsByIds } from './repository';
import { gateDeadlineJob, getCommand, sendManualCommand } from './service';

const pollQuerySchema = z.object({ timeoutSeconds: z.coerce.number().min(0).max(30).default(25) });
// A device key does not reach user data.
const acknowledgedCommandSchema = gateCommandSchema.omit({ userId: true, userName: true, planId: true });
const reportedGateSchema = gateSchema.pick({
  id: true,
  stationId: true,
  name: true,
  state: true,
  openingPct: true,
  reportedAt: true,
  lastCommandId: true,
});

function registerUserRoutes(app: HttpServer, context: ServerContext): void {
  app.post(
    '/gates/:id/commands',
    {
      config: { access: 'gate:operate' },
      schema: {
        params: idParamsSchema,
        body: commandRequestSchema,
        response: { 200: gateCommandSchema, 201: gateCommandSchema },
      },
    },
    async ({ actor, params, body }, reply) => {
      const { command, isReplay } = await sendManualCommand(context, actor, params.id, body);
      return reply.code(isReplay ? 200 : 201).send(command);
    },
  );

  app.get(
    '/gate-commands/:id',
    {
      config: { access: 'district:read' },
      schema: { params: idParamsSchema, response: { 200: gateCommandSchema } },
    },
    ({ actor, params }) => getCommand(context, actor, params.id),
  );

  app.get(
    '/districts/:districtId/gate-commands',
    {
      config: { access: 'district:read' },
      schema: {
        params: districtParamsSchema,
        querystring: commandQuerySchema,
        response: { 200: createPageSchema(gateCommandSchema) },
      },
    },
    async ({ params, query }) =>
      mapPage(await listCommandPage(context.db, params.districtId, query), (row) =>
        toCommand(row, context.clock.now()),
      ),
  );
}

function registerDeviceRoutes(app: HttpServer, context: ServerContext): void {
  const pollCommands = createCommandPoller(context);

  app.get(
    '/device/commands',
    {
      config: { access: 'device' },
      logLevel: 'warn',
      schema: { querystring: pollQuerySchema, response: { 200: createPageSchema(deviceCommandSchema) } },
    },
    async ({ device, query }) => ({ items: await pollCommands(device, query.timeoutSeconds * SECOND_MS) }),
  );

  app.post(
    '/device/commands/:id/ack',
    {
      config: { access: 'device' },
      schema: {
        params: idParamsSchema,
        body: commandAckSchema,
        response: { 200: acknowledgedCommandSchema },
      },
    },
    ({ device, params, body }) => acknowledgeCommand(context, device, params.id, body),
  );

  app.put(
    '/device/gates/:id',
    {
      config: { access: 'device' },
      logLevel: 'warn',
      schema: { params: idParamsSchema, body: positionReportSchema, response: { 200: reportedGateSchema } },
    },
    ({ device, params, body }) => reportGatePosition(context, device, params.id, body),
  );
}

export const commandsModule: ServerModule = {
  jobs: [gateDeadlineJob],
  streamLoaders: {
    gateCommand: async ({ db, clock }, ids) =>
      (await listCommandsByIds(db, ids)).map((row) => ({ data: toCommand(row, clock.now()) })),
  },
  registerRoutes(app, context) {
    registerUserRoutes(app, context);
    registerDeviceRoutes(app, context);
  },
};
