import type { Transaction } from '../../db/client';

export async function assertNoOpenWorkOrder(_tx: Transaction, _stationId: string): Promise<void> {}
