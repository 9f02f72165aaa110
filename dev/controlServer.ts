import fastifyCors from '@fastify/cors';
import fastify from 'fastify';
import * as z from 'zod';
import type { PhoneLink } from './fakes/phoneLink';
import { scenarioDefinitions, type ScenarioName, scenarioNames } from './scenarios';
import type { DemoDistrict } from './seed/demoDistrict';

const scenarioChangeSchema = z.object({ name: z.enum(scenarioNames), isActive: z.boolean() });

/** Ages the station's latest values, so that it is offline now instead of in 30 minutes. */
async function expireLatestValues({ id, context }: DemoDistrict, stationName: string): Promise<void> {
  await context.db.$client.query(
    `UPDATE stations SET flow_at = flow_at - interval '31 minutes', level_at = level_at - interval '31 minutes',
      next_evaluation_at = now() WHERE district_id = $1 AND name = $2`,
    [id, stationName],
  );
}

/** Serves the dev panel's switches on a free loopback port, and returns its URL. */
export async function startControlServer(
  demo: DemoDistrict,
  activeScenarios: Set<ScenarioName>,
  phoneLink: PhoneLink,
): Promise<string> {
  const app = fastify();
  await app.register(fastifyCors);
  app.get('/scenarios', () => [...activeScenarios]);
  app.post('/scenarios', async ({ body }) => {
    const { name, isActive } = scenarioChangeSchema.parse(body);
    if (isActive) activeScenarios.add(name);
    else activeScenarios.delete(name);
    const { effect, stationName } = scenarioDefinitions[name];
    if (effect === 'disconnect') phoneLink.setConnected(!isActive);
    if (effect === 'offline' && isActive) await expireLatestValues(demo, stationName);
    return [...activeScenarios];
  });
  return app.listen({ host: '127.0.0.1', port: 0 });
}
