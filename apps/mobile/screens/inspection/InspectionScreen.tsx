import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { OrderList } from '@/components/inspection/OrderList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TabScreen } from '@/components/ui/TabScreen';
import { usePermission } from '@/contexts/SessionContext';

export function InspectionScreen(): ReactNode {
  const canRead = usePermission('workOrder:read');
  const canPerform = usePermission('workOrder:perform');
  return (
    <TabScreen title={canPerform ? 'My orders' : 'Inspection'}>
      {canRead ? (
        <OrderList />
      ) : (
        <ScrollBody>
          <EmptyState
            icon={ClipboardCheck}
            title="For leads and inspectors"
            message="Project leads assign work orders here, and inspectors check in on site. Ask a project lead if you need an inspection record."
          />
        </ScrollBody>
      )}
    </TabScreen>
  );
}
