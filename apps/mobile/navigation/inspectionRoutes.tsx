import type { WorkOrder } from '@headgate/domain';
import type { ReactNode } from 'react';
import { usePermission } from '@/contexts/SessionContext';
import { CheckInScreen } from '@/screens/inspection/CheckInScreen';
import { OrderDetailScreen } from '@/screens/inspection/OrderDetailScreen';
import { OrderFormScreen } from '@/screens/inspection/OrderFormScreen';
import { OrderMapScreen } from '@/screens/inspection/OrderMapScreen';
import type { CheckInDraft } from '@/services/checkInDraft';
import { Stack } from './stack';

export type InspectionParams = {
  OrderDetail: { orderId: string };
  OrderMap: { orderId: string };
  OrderForm: { template: WorkOrder } | undefined;
  CheckIn: CheckInDraft;
};

export function useInspectionRoutes(): ReactNode {
  const canRead = usePermission('workOrder:read');
  const canManage = usePermission('workOrder:manage');
  const canPerform = usePermission('workOrder:perform');
  return (
    <>
      {canRead && <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />}
      {canRead && <Stack.Screen name="OrderMap" component={OrderMapScreen} />}
      {canManage && <Stack.Screen name="OrderForm" component={OrderFormScreen} />}
      {canPerform && <Stack.Screen name="CheckIn" component={CheckInScreen} />}
    </>
  );
}
