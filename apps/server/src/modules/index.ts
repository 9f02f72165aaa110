import type { ServerModule } from '../context';
import { authModule } from './auth/routes';
import { camerasModule } from './cameras/routes';
import { commandsModule } from './commands/routes';
import { consoleModule } from './console/routes';
import { dispatchModule } from './dispatch/routes';
import { districtsModule } from './districts/routes';
import { eventsModule } from './events/routes';
import { gatesModule } from './gates/routes';
import { mediaModule } from './media/routes';
import { notificationsModule } from './notifications/routes';
import { readingsModule } from './readings/routes';
import { stationsModule } from './stations/routes';
import { statisticsModule } from './statistics/routes';
import { createStreamModule } from './stream/routes';
import { systemModule } from './system/routes';
import { tilesModule } from './tiles/routes';
import { usageModule } from './usage/routes';
import { usersModule } from './users/routes';
import { workOrdersModule } from './workOrders/routes';

const featureModules: ServerModule[] = [
  systemModule,
  authModule,
  usersModule,
  districtsModule,
  stationsModule,
  readingsModule,
  gatesModule,
  commandsModule,
  dispatchModule,
  eventsModule,
  notificationsModule,
  statisticsModule,
  usageModule,
  mediaModule,
  workOrdersModule,
  camerasModule,
  consoleModule,
  tilesModule,
];

export const serverModules: ServerModule[] = [...featureModules, createStreamModule(featureModules)];
