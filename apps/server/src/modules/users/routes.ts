import {
  createPageSchema,
  districtMemberSchema,
  pageQuerySchema,
  roles,
  userCreateSchema,
  userSchema,
  userUpdateSchema,
} from '@headgate/domain';
import * as z from 'zod';
import type { ServerModule } from '../../context';
import { districtParamsSchema, idParamsSchema } from '../../plugins/authorization';
import { listActiveMembers, listUsers } from './repository';
import { createUser, updateUser } from './service';

export const usersModule: ServerModule = {
  registerRoutes(app, context) {
    app.get(
      '/users',
      {
        config: { access: 'system:administer' },
        schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(userSchema) } },
      },
      ({ query }) => listUsers(context.db, query),
    );

    app.post(
      '/users',
      {
        config: { access: 'system:administer' },
        schema: { body: userCreateSchema, response: { 201: userSchema } },
      },
      async ({ body }, reply) => reply.code(201).send(await createUser(context, body)),
    );

    app.patch(
      '/users/:id',
      {
        config: { access: 'system:administer' },
        schema: { params: idParamsSchema, body: userUpdateSchema, response: { 200: userSchema } },
      },
      ({ actor, params, body }) => updateUser(context, actor, params.id, body),
    );

    app.get(
      '/districts/:districtId/users',
      {
        config: { access: 'district:read' },
        schema: {
          params: districtParamsSchema,
          querystring: pageQuerySchema.extend({ role: z.enum(roles).optional() }),
          response: { 200: createPageSchema(districtMemberSchema) },
        },
      },
      ({ params, query }) => listActiveMembers(context.db, params.districtId, query),
    );
  },
};
