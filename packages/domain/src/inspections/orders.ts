import { hasPermission, type User } from '../accounts';
import { toEpochMs } from '../common';
import type { OrderStatus, WorkOrder } from './schemas';

const nextStatuses: Record<OrderStatus, readonly OrderStatus[]> = {
  assigned: ['accepted', 'cancelled'],
  accepted: ['submitted', 'cancelled'],
  submitted: [],
  cancelled: [],
};

/** The status to which each action moves an order, and the permission that it needs. */
export const orderActions = {
  accept: { status: 'accepted', permission: 'workOrder:perform' },
  submit: { status: 'submitted', permission: 'workOrder:perform' },
  cancel: { status: 'cancelled', permission: 'workOrder:manage' },
} as const;
export type OrderAction = keyof typeof orderActions;

export function isOrderTransitionAllowed(fromStatus: OrderStatus, toStatus: OrderStatus): boolean {
  return nextStatuses[fromStatus].includes(toStatus);
}

export function isOrderOpen({ status }: Pick<WorkOrder, 'status'>): boolean {
  return nextStatuses[status].length > 0;
}

export function isOrderOverdue(order: Pick<WorkOrder, 'status' | 'dueAt'>, nowMs: number): boolean {
  return isOrderOpen(order) && nowMs > toEpochMs(order.dueAt);
}

/** Assumes that `user` has access to the order's district. */
export function canReadOrder(user: Pick<User, 'id' | 'role'>, order: Pick<WorkOrder, 'assigneeId'>): boolean {
  return (
    hasPermission(user.role, 'workOrder:manage') ||
    (hasPermission(user.role, 'workOrder:read') && order.assigneeId === user.id)
  );
}
