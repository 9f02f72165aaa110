import type { ServerModule } from '../../context';

export const mediaModule: ServerModule = { registerRoutes() {} };
