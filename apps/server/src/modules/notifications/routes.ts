import {
  createPageSchema,
  eventIdsSchema,
  eventSchema,
  notificationQuerySchema,
  notificationSettingsSchema,
  notificationSettingsUpdateSchema,
  pushRegistrationSchema,
  pushTokenSchema,
} from '@headgate/domain';
import * as z from 'zod';
import type { ServerModule } from '../../context';
import { pushOutboxJob } from './outbox';
import { cancelDeliveries } from './outboxRepository';
import * as service from './service';

export const notificationsModule: ServerModule = {
  jobs: [pushOutboxJob, service.notificationCleanupJob],
  streamLoaders: { notification: service.loadNotificationMessages },
  registerRoutes(app, context) {
    const config = { access: 'account:manage' } as const;

    app.get(
      '/me/notifications',
      {
        config,
        schema: { querystring: notificationQuerySchema, response: { 200: createPageSchema(eventSchema) } },
      },
      ({ actor, query }) => service.listMissedEvents(context, actor, query),
    );

    // The app reports the events that it has notified of itself, so that a recovering relay does not repeat them.
    app.post(
      '/me/notifications/receipts',
      {
        config,
        schema: { body: eventIdsSchema, response: { 200: z.object({ cancelledCount: z.number() }) } },
      },
      async ({ actor, body }) => ({
        cancelledCount: await cancelDeliveries(context.db, actor.sessionId, body.eventIds),
      }),
    );

    app.get(
      '/me/notification-settings',
      { config, schema: { response: { 200: notificationSettingsSchema } } },
      ({ actor }) => service.getNotificationSettings(context, actor),
    );

    app.put(
      '/me/notification-settings',
      {
        config,
        schema: { body: notificationSettingsUpdateSchema, response: { 200: notificationSettingsSchema } },
      },
      ({ actor, body }) => service.updateNotificationSettings(context, actor, body),
    );

    app.put(
      '/me/push-token',
      { config, schema: { body: pushTokenSchema, response: { 200: pushRegistrationSchema } } },
      ({ actor, body }) => service.registerPushToken(context, actor, body),
    );
  },
};
