import type { ServerModule } from '../../context';

export const statisticsModule: ServerModule = { registerRoutes() {} };
