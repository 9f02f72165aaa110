import fastify from 'fastify';
import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { createRouteExamples, sendExample } from '../../test/routeExamples';
import { registerAuthorization } from './authorization';

/** A 409 is a business rule's answer, and so comes after authorization. */
const AUTHORIZED_STATUSES = [200, 201, 204, 409];

function getExpectedStatuses({ permittedCallers, template }, caller) {
  if (permittedCallers.includes(caller)) return AUTHORIZED_STATUSES;
  if (caller === 'anonymous' || caller === 'device' || template.startsWith('/device')) return [401];
  const hasRole = permittedCallers.includes(caller.replace('foreign', '').toLowerCase());
  return caller.startsWith('foreign') && (hasRole || template.includes('{districtId}')) ? [404] : [403];
}

test('every route admits exactly its roles, and no other district, device key or missing token', async ({
  server,
  district,
}) => {
  const { clients, examples } = await createRouteExamples(server, district);
  const { paths } = await server.anonymous.get('/openapi.json');
  const documentedRoutes = Object.entries(paths).flatMap(([template, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${template}`),
  );
  expect(examples.map(({ method, template }) => `${method} ${template}`).sort()).toEqual(
    documentedRoutes.sort(),
  );

  for (const example of examples) {
    for (const [caller, client] of Object.entries(clients)) {
      const { status } = await sendExample(client, example);
      expect
        .soft(getExpectedStatuses(example, caller), `${caller}: ${example.method} ${example.template}`)
        .toContain(status);
    }
  }
});

test('a resource does not exist under another district’s path, and a contradicting X-District is refused', async ({
  server,
  district,
}) => {
  const { clients, examples, foreignDistrict } = await createRouteExamples(server, district);
  const foreignClients = {
    lead: clients.foreignLead,
    inspector: clients.foreignInspector,
    admin: clients.admin,
  };
  for (const example of examples) {
    const {
      method,
      template,
      params,
      query,
      body,
      permittedCallers: [caller],
    } = example;
    const label = `${method} ${template}`;
    if (/^\/(districts\/|gates|gate-commands|cameras|media\/)/.test(template)) {
      expect
        .soft(
          (await sendExample(clients[caller], example, { 'x-district': foreignDistrict.id })).status,
          label,
        )
        .toBe(403);
    }
    if (!template.includes('{districtId}/') || template.endsWith('/stream')) continue;
    const response = await sendExample(foreignClients[caller], {
      ...example,
      params: { ...params, districtId: foreignDistrict.id },
    });
    const refersToResource =
      params.id || Object.keys({ ...query, ...body }).some((name) => /Ids?$/.test(name));
    if (response.body.items)
      expect.soft(template.endsWith('/users') ? [] : response.body.items, label).toEqual([]);
    else if (refersToResource) expect.soft([400, 404], label).toContain(response.status);
  }
});

test('a route that declares no access fails at start-up', ({ server }) => {
  const app = fastify();
  registerAuthorization(app, server.context);
  expect(() => app.get('/unguarded', () => ({}))).toThrow('does not declare config.access');
});
