import { formatCount, isOrderOpen, type WorkOrder } from '@headgate/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Text } from '@/components/ui/Text';
import { useAdapters } from '@/contexts/AdaptersContext';
import type { DisplayedPoint } from '@/hooks/useOrderProgress';
import { useOrderAction } from '@/hooks/useOrders';
import { useAppNavigation } from '@/navigation/types';
import { ArrivalNotice } from './ArrivalNotice';

export function LeadActions({ order }: { order: WorkOrder }): ReactNode {
  const navigation = useAppNavigation();
  const { mutateAsync } = useOrderAction(order);
  return isOrderOpen(order) ? (
    <ConfirmButton
      label="Cancel order"
      title="Cancel this order?"
      message={`${order.assigneeName} can no longer submit it. Check-ins and the track recorded so far are kept.`}
      cancelLabel="Keep order"
      onConfirm={() => mutateAsync('cancel')}
    />
  ) : (
    <Button
      label="Repeat order"
      icon={Repeat}
      variant="secondary"
      onPress={() => navigation.navigate('OrderForm', { template: order })}
    />
  );
}

/** Accept or Submit, for an open order. */
export function InspectorActions({
  order,
  openPoints,
}: {
  order: WorkOrder;
  openPoints: DisplayedPoint[];
}): ReactNode {
  const { locationProvider } = useAdapters();
  const { mutate, isPending, error } = useOrderAction(order);

  async function requestLocation(): Promise<void> {
    if ((await locationProvider.getAccess()) === 'undetermined') await locationProvider.requestPermission();
  }

  if (order.status === 'assigned') {
    return (
      <>
        <ErrorNotice error={error} />
        <Text variant="caption" isCentered>
          Once you accept, your location is recorded while the app is open, until you submit.
        </Text>
        <Button
          label="Accept"
          isLoading={isPending}
          onPress={() => mutate('accept', { onSuccess: () => void requestLocation() })}
        />
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={error} />
      <ArrivalNotice order={order} openPoints={openPoints} />
      {openPoints.length > 0 && (
        <Text variant="caption" isCentered>
          Check in at {formatCount(openPoints.length, 'more point')} to submit.
        </Text>
      )}
      <Button
        label="Submit"
        disabled={openPoints.length > 0}
        isLoading={isPending}
        onPress={() => mutate('submit')}
      />
    </>
  );
}
