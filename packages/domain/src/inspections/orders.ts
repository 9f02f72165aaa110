import { hasPermission, type User } from '../accounts';
import { toEpochMs } from '../common';
import type { OrderStatus, WorkOrder } from './schemas';

const nextStatuses: Record<OrderStatus, readonly OrderStatus[]> = {
  assigned: ['accepted', 'cancelled'],
  accepted: ['submitted', 'cancelled'],
  submitted: [],
  cancelled: [],
};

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
