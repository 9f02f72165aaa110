import type { ServerModule } from '../../context';

export const camerasModule: ServerModule = { registerRoutes() {} };
