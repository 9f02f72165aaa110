import { toIsoString } from '@headgate/domain';
import { createEvent } from '../src/modules/events/service';

/** Creates one event at `station` per item of `valuesList`; the default is a threshold event at the current time. */
export function addEvents(server, station, valuesList) {
  const defaults = {
    districtId: station.districtId,
    stationId: station.id,
    type: 'threshold',
    at: toIsoString(server.clock.now()),
    message: 'Level 3.20 m is above the 3.00 m limit',
  };
  return server.context.runTransaction(async (tx) => {
    for (const values of valuesList) await createEvent(tx, { ...defaults, ...values });
  });
}
