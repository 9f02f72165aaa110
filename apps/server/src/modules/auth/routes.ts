import {
  credentialsSchema,
  loginResultSchema,
  passwordChangeSchema,
  profileSchema,
  userSchema,
} from '@headgate/domain';
import * as z from 'zod';
import type { ServerModule } from '../../context';
import { listUserDistricts } from '../districts/service';
import { changePassword, credentialCleanupJob, logIn, logOut } from './service';

export const authModule: ServerModule = {
  jobs: [credentialCleanupJob],
  registerRoutes(app, context) {
    app.post(
      '/auth/login',
      {
        config: { access: 'public' },
        schema: { body: credentialsSchema, response: { 200: loginResultSchema } },
      },
      ({ body, ip }) => logIn(context, body, ip),
    );

    app.post(
      '/auth/logout',
      { config: { access: 'account:manage' }, schema: { response: { 200: z.object({}) } } },
      async ({ actor }) => {
        await logOut(context, actor);
        return {};
      },
    );

    app.get(
      '/me',
      { config: { access: 'account:manage' }, schema: { response: { 200: profileSchema } } },
      async ({ actor }) => ({ ...actor, districts: await listUserDistricts(context, actor) }),
    );

    app.put(
      '/me/password',
      {
        config: { access: 'account:manage' },
        schema: { body: passwordChangeSchema, response: { 200: userSchema } },
      },
      async ({ actor, body, ip }) => {
        await changePassword(context, actor, body, ip);
        return actor;
      },
    );
  },
};
