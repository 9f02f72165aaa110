import { DEMO_PASSWORD, demoAccounts } from '@headgate/dev/accounts';
import { toIsoString } from '@headgate/domain';
import { createApiClient } from './apiClient';

export async function signIn(getBaseUrl, email) {
  const { token, user } = await createApiClient(getBaseUrl).post('/auth/login', {
    email,
    password: DEMO_PASSWORD,
  });
  return { ...createApiClient(getBaseUrl, token), user };
}

/** Creates a district and its lead through the API of `server`, which has `url`, `clock` and `admin`. */
export async function createTestDistrict(server, values = {}) {
  const { admin, clock } = server;
  const getBaseUrl = () => server.url;
  const district = await admin.post('/districts', {
    name: 'Alder Valley',
    feeRatePerM3: '0.10',
    currency: 'USD',
    timeZone: 'UTC',
    ...values,
  });
  const path = `/districts/${district.id}`;

  /** `accountName` is a key of `demoAccounts`. Returns a signed-in client with `user`. */
  async function addUser(accountName, userValues = {}) {
    const account = demoAccounts[accountName];
    const { email } = await admin.post('/users', {
      ...account,
      email: `${district.id.slice(0, 6)}.${account.email}`,
      password: DEMO_PASSWORD,
      districtIds: [district.id],
      ...userValues,
    });
    return signIn(getBaseUrl, email);
  }

  /** Returns the station with its `device` client. */
  async function addStation(stationValues = {}) {
    const station = await admin.post(`${path}/stations`, {
      name: 'East Lateral',
      lat: 43.38,
      lng: -114.22,
      kind: 'combined',
      ...stationValues,
    });
    const stationPath = `${path}/stations/${station.id}`;
    const device = createApiClient(getBaseUrl, (await admin.post(`${stationPath}/device-key`)).deviceKey);
    return {
      ...station,
      path: stationPath,
      device,
      load: () => admin.get(stationPath),
      sendReading: (reading) =>
        device.post('/device/readings', { readings: [{ at: toIsoString(clock.now()), ...reading }] }),
    };
  }

  /** Returns the gate with its `station` and the calls of its controller. */
  async function addGate({ name = 'East Lateral Gate', station = undefined } = {}) {
    station ??= await addStation({ name: name.replace(/ Gate$/, '') });
    const { device } = station;
    const gate = await admin.post(`${path}/gates`, { stationId: station.id, name });
    return {
      ...gate,
      path: `${path}/gates/${gate.id}`,
      station,
      load: () => admin.get(`${path}/gates/${gate.id}`),
      /** Oldest first. */
      listCommands: async () =>
        (await admin.get(`${path}/gate-commands?gateId=${gate.id}&limit=200`)).items.reverse(),
      pollCommands: async (timeoutSeconds = 0) =>
        (await device.get(`/device/commands?timeoutSeconds=${timeoutSeconds}`)).items,
      acknowledge: (command, state, openingPct) =>
        device.post(`/device/commands/${command.id}/ack`, { ok: true, state, openingPct }),
      reject: (command, error) => device.post(`/device/commands/${command.id}/ack`, { ok: false, error }),
      report: (state, openingPct, error?) =>
        device.put(`/device/gates/${gate.id}`, { state, openingPct, error }),
    };
  }

  return {
    ...district,
    path,
    admin,
    lead: await addUser('lead'),
    addUser,
    addStation,
    addGate,
    /** Oldest first. */
    listEvents: async (type?) =>
      (await admin.get(`${path}/events?limit=200${type ? `&type=${type}` : ''}`)).items.reverse(),
  };
}
