import type { ServerModule } from '../context';
import { authModule } from './auth/routes';
import { commandsModule } from './commands/routes';
import { dispatchModule } from './dispatch/routes';
import { districtsModule } from './districts/routes';
import { eventsModule } from './events/routes';
import { gatesModule } from './gates/routes';
import { readingsModule } from './readings/routes';
import { stationsModule } from './stations/routes';
import { createStreamModule } from './stream/routes';
import { systemModule } from './system/routes';
import { tilesModule } from './tiles/routes';
import { usersModule } from './users/routes';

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
  tilesModule,
];

export const serverModules: ServerModule[] = [...featureModules, createStreamModule(featureModules)];
