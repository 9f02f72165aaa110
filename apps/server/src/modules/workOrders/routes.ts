import type { ServerModule } from '../../context';

export const workOrdersModule: ServerModule = { registerRoutes() {} };
