import { canAccessDistrict, hasPermission, idSchema, type Permission } from '@headgate/domain';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Actor, Device, HttpServer, ServerContext } from '../context';
import { ApiError } from '../errors';
import { authenticateDevice, authenticateUser } from '../modules/auth/service';
import { getDistrictRow } from '../modules/districts/repository';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Required on every route. A `:districtId` path parameter is checked as well. */
    access?: Permission | 'device' | 'public';
  }
  interface FastifyRequest {
    /** Set on routes whose `access` is a permission. */
    actor: Actor;
    /** Set on routes whose `access` is `device`. */
    device: Device;
  }
}

export const idParamsSchema = z.object({ id: idSchema });
export const districtParamsSchema = z.object({ districtId: idSchema });
export const districtResourceParamsSchema = districtParamsSchema.extend({ id: idSchema });
export type DistrictResourceKey = z.infer<typeof districtResourceParamsSchema>;

/** Routes outside `/districts/:districtId` call this with the district of the resource that they load. */
export function assertDistrictAccess(actor: Actor, districtId: string): void {
  if (!canAccessDistrict(actor, districtId)) throw new ApiError('NOT_FOUND', 'the resource does not exist');
  if (actor.headerDistrictId && actor.headerDistrictId !== districtId) {
    throw new ApiError('FORBIDDEN', `X-District differs from the resource's district ${districtId}`);
  }
}

function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('UNAUTHENTICATED', 'the Authorization header has no bearer token');
  return token;
}

async function authorizeUser(
  context: ServerContext,
  request: FastifyRequest,
  permission: Permission,
): Promise<Actor> {
  const actor = await authenticateUser(context, getBearerToken(request));
  actor.headerDistrictId = request.headers['x-district']?.toString().toLowerCase();
  // A malformed id is rejected by the route's own parameter schema.
  const districtId = districtParamsSchema.partial().safeParse(request.params).data?.districtId;
  if (districtId) {
    assertDistrictAccess(actor, districtId);
    if (!actor.districtIds.includes(districtId)) await getDistrictRow(context.db, districtId);
  }
  if (!hasPermission(actor.role, permission)) {
    throw new ApiError('FORBIDDEN', `role ${actor.role} lacks permission ${permission}`);
  }
  return actor;
}

export function registerAuthorization(app: HttpServer, context: ServerContext): void {
  app.decorateRequest('actor');
  app.decorateRequest('device');
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`route ${String(method)} ${url} does not declare config.access`);
  });
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'device') request.device = await authenticateDevice(context, getBearerToken(request));
    else if (access && access !== 'public') request.actor = await authorizeUser(context, request, access);
  });
}
