import type { DemoDistrict } from './demoDistrict';

export async function seedEvents(_demo: DemoDistrict): Promise<void> {}
