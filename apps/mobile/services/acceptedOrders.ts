import type { CheckIn, OrderDetail } from '@headgate/domain';
import type { Store } from '@/utils/store';
import { StoredCollection } from './storedCollection';

export interface StoredOrder extends OrderDetail {
  /** By the phone's clock, like a query's `dataUpdatedAt`. */
  storedAtMs: number;
}

/** Check-ins are never deleted, so one that `order` lacks was stored after `order` was read. */
function mergeCheckIns(order: OrderDetail, checkIns: readonly (CheckIn | null)[]): StoredOrder {
  const checkInsByStation = new Map(checkIns.map((checkIn) => [checkIn?.stationId, checkIn]));
  const points = order.points.map((point) => ({
    ...point,
    checkIn: point.checkIn ?? checkInsByStation.get(point.stationId) ?? null,
  }));
  return {
    ...order,
    points,
    checkInCount: points.filter(({ checkIn }) => checkIn).length,
    storedAtMs: Date.now(),
  };
}

/**
 * The phone's copy of one inspector's accepted orders. It is separate from the query cache,
 * which is written late, may evict an order, and is discarded when the app is updated.
 */
export class AcceptedOrders {
  readonly store: Store<readonly StoredOrder[]>;
  private readonly orders: StoredCollection<StoredOrder>;

  constructor(userId: string) {
    this.orders = new StoredCollection(`headgate.orders.v1.${userId}.`);
    this.store = this.orders.store;
  }

  async loadOrders(): Promise<void> {
    await this.orders.loadItems();
  }

  async replaceOrders(newOrders: readonly OrderDetail[]): Promise<void> {
    await this.orders.updateItems((orders) => ({
      savedItems: newOrders.map((order) =>
        mergeCheckIns(
          order,
          orders.find(({ id }) => id === order.id)?.points.map(({ checkIn }) => checkIn) ?? [],
        ),
      ),
      deletedItems: orders.filter((order) => !newOrders.some(({ id }) => id === order.id)),
    }));
  }

  /** Stores `order` if it is accepted, and deletes it otherwise. */
  async updateOrder(order: OrderDetail): Promise<void> {
    const items = [mergeCheckIns(order, [])];
    await this.orders.updateItems(() =>
      order.status === 'accepted' ? { savedItems: items } : { deletedItems: items },
    );
  }

  async addCheckIn(checkIn: CheckIn): Promise<void> {
    await this.orders.updateItems((orders) => ({
      savedItems: orders
        .filter(({ id }) => id === checkIn.workOrderId)
        .map((order) => mergeCheckIns(order, [checkIn])),
    }));
  }
}
