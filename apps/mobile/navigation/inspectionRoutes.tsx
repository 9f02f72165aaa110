import type { ReactNode } from 'react';

export type InspectionParams = { OrderDetail: { orderId: string } };

export function useInspectionRoutes(): ReactNode {
  return null;
}
