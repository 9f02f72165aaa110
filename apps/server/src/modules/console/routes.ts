import type { ServerModule } from '../../context';

export const consoleModule: ServerModule = { registerRoutes() {} };
