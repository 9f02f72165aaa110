import type { DemoDistrict } from './demoDistrict';

export async function seedWorkOrders(_demo: DemoDistrict): Promise<void> {}
