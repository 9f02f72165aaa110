import {
  canReadOrder,
  createPageSchema,
  orderActions,
  orderCountsSchema,
  orderCreateSchema,
  orderDetailSchema,
  orderQuerySchema,
  orderSchema,
} from '@headgate/domain';
import type { ServerModule } from '../../context';
import { districtParamsSchema, districtResourceParamsSchema } from '../../plugins/authorization';
import { registerFieldWorkRoutes } from './fieldWorkRoutes';
import { countOrders, listOrderPage, listOrdersByIds } from './repository';
import {
  createOrder,
  getOrderDetail,
  getOrderScope,
  listAcceptedOrderDetails,
  transitionOrder,
} from './service';

export const workOrdersModule: ServerModule = {
  streamLoaders: {
    workOrder: async ({ db }, ids) =>
      (await listOrdersByIds(db, ids)).map((order) => ({
        data: orderSchema.parse(order),
        canRead: (actor) => canReadOrder(actor, order),
      })),
  },
  registerRoutes(app, context) {
    const { db } = context;
    registerFieldWorkRoutes(app, context);

    app.get(
      '/districts/:districtId/work-orders',
      {
        config: { access: 'workOrder:read' },
        schema: {
          params: districtParamsSchema,
          querystring: orderQuerySchema,
          response: { 200: createPageSchema(orderSchema) },
        },
      },
      ({ actor, params, query }) => listOrderPage(db, getOrderScope(actor, params.districtId), query),
    );

    app.get(
      '/districts/:districtId/work-order-counts',
      {
        config: { access: 'workOrder:read' },
        schema: { params: districtParamsSchema, response: { 200: orderCountsSchema } },
      },
      ({ actor, params }) => countOrders(db, getOrderScope(actor, params.districtId)),
    );

    app.get(
      '/me/accepted-work-orders',
      {
        config: { access: 'workOrder:perform' },
        schema: { response: { 200: createPageSchema(orderDetailSchema) } },
      },
      async ({ actor }) => ({ items: await listAcceptedOrderDetails(db, actor) }),
    );

    app.post(
      '/districts/:districtId/work-orders',
      {
        config: { access: 'workOrder:manage' },
        schema: {
          params: districtParamsSchema,
          body: orderCreateSchema,
          response: { 200: orderDetailSchema, 201: orderDetailSchema },
        },
      },
      async ({ actor, params, body }, reply) => {
        const { order, isReplay } = await createOrder(context, actor, params.districtId, body);
        return reply.code(isReplay ? 200 : 201).send(order);
      },
    );

    app.get(
      '/districts/:districtId/work-orders/:id',
      {
        config: { access: 'workOrder:read' },
        schema: { params: districtResourceParamsSchema, response: { 200: orderDetailSchema } },
      },
      ({ actor, params }) => getOrderDetail(db, actor, params),
    );

    for (const [action, { status, permission }] of Object.entries(orderActions)) {
      app.post(
        `/districts/:districtId/work-orders/:id/${action}`,
        {
          config: { access: permission },
          schema: { params: districtResourceParamsSchema, response: { 200: orderDetailSchema } },
        },
        ({ actor, params }) => transitionOrder(context, actor, params, status),
      );
    }
  },
};
