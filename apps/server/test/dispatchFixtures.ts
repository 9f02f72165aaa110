import { getCommandTargetPct } from '@headgate/domain';
import { getTestInstant, test as baseTest } from './fixtures';

export const test = baseTest.extend({
  /** The lead's calls for plans on `gate`. Times are `HH:mm` on the test date. */
  plans: ({ district, lead, gate }, provide) => {
    const path = `${district.path}/dispatch-plans`;
    const buildBody = (startTime, endTime, values = {}) => ({
      gateId: gate.id,
      targetPct: 40,
      startAt: getTestInstant(startTime),
      endAt: getTestInstant(endTime),
      ...values,
    });
    return provide({
      path,
      create: (startTime, endTime, values) => lead.post(path, buildBody(startTime, endTime, values)),
      requestCreate: (startTime, endTime, values) =>
        lead.request('POST', path, buildBody(startTime, endTime, values)),
      requestUpdate: (plan, values) =>
        lead.request('PATCH', `${path}/${plan.id}`, { version: plan.version, ...values }),
      requestCancel: (plan) => lead.request('POST', `${path}/${plan.id}/cancel`),
      load: (plan) => lead.get(`${path}/${plan.id}`),
      list: async (query) => (await lead.get(`${path}?${query}`)).items,
    });
  },
  /** Acknowledges the gate's pending command as having reached its target. */
  completeCommand: ({ gate }, provide) =>
    provide(async () => {
      const [command] = await gate.pollCommands();
      await gate.acknowledge(command, 'idle', getCommandTargetPct(command) ?? 50);
    }),
  advanceTo: ({ server }, provide) => provide((time) => server.advanceTo(getTestInstant(time))),
  restartAt: ({ server }, provide) => provide((time) => server.restartAt(getTestInstant(time))),
  requestCommand: ({ lead, gate }, provide) =>
    provide((body) => lead.request('POST', `/gates/${gate.id}/commands`, body)),
  /** Returns the gate's commands as targets and action names, oldest first. */
  listSent: ({ gate }, provide) =>
    provide(async () => (await gate.listCommands()).map(({ action, targetPct }) => targetPct ?? action)),
});
