import { randomUUID } from 'node:crypto';
import { HOUR_MS, toIsoString } from '@headgate/domain';

const METRES_PER_DEGREE = 111_319.49;

export function getPositionNorthOf({ lat, lng }, distanceM) {
  return { lat: lat + distanceM / METRES_PER_DEGREE, lng };
}

/** Adds an inspector, and a station per name along a line that runs north at intervals of `spacingM`. */
export async function createInspection(
  server,
  district,
  { names = ['Mill Check', 'East Lateral'], spacingM = 600 } = {},
) {
  const inspector = await district.addUser('inspector');
  const stations = await Promise.all(
    names.map((name, index) =>
      district.addStation({ name, ...getPositionNorthOf({ lat: 43.38, lng: -114.22 }, index * spacingM) }),
    ),
  );
  const createOrderBody = (values = {}) => ({
    title: 'Weekly round',
    assigneeId: inspector.user.id,
    pointIds: stations.map(({ id }) => id),
    dueAt: toIsoString(server.clock.now() + 8 * HOUR_MS),
    ...values,
  });
  const createTrackPoint = (northM, at = server.clock.now()) => ({
    id: randomUUID(),
    at: toIsoString(at),
    ...getPositionNorthOf(stations[0], northM),
    accuracyM: 8,
  });

  /** Returns a new order after `actions`. Its `send` methods return the response, whatever its status. */
  async function addOrder(actions = [], values = {}) {
    const order = await district.lead.post(`${district.path}/work-orders`, createOrderBody(values));
    const path = `${district.path}/work-orders/${order.id}`;
    const getClient = (action) => (action === 'cancel' ? district.lead : inspector);
    const listItems = async (resource) =>
      (await district.lead.get(`${district.path}/${resource}?workOrderId=${order.id}`)).items;
    const createCheckInBody = (stationIndex, checkInValues = {}) => ({
      ...createTrackPoint(stationIndex * spacingM),
      workOrderId: order.id,
      stationId: stations[stationIndex].id,
      ...checkInValues,
    });
    for (const action of actions) await getClient(action).post(`${path}/${action}`);
    return {
      ...order,
      path,
      createCheckInBody,
      load: () => district.lead.get(path),
      listCheckIns: () => listItems('check-ins'),
      listTrackPoints: () => listItems('track-points'),
      sendAction: (action, client = getClient(action)) => client.request('POST', `${path}/${action}`),
      sendCheckIn: (stationIndex, checkInValues?, client = inspector) =>
        client.request('POST', `${district.path}/check-ins`, createCheckInBody(stationIndex, checkInValues)),
      sendTrackPoints: (points, client = inspector) =>
        client.request('POST', `${district.path}/track-points`, { workOrderId: order.id, points }),
    };
  }

  return { inspector, stations, createOrderBody, createTrackPoint, addOrder };
}
