import type { ServerModule } from '../../context';

export const notificationsModule: ServerModule = { registerRoutes() {} };
