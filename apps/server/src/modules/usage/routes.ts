import type { ServerModule } from '../../context';

export const usageModule: ServerModule = { registerRoutes() {} };
