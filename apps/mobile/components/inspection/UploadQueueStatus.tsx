import { useMutation } from '@tanstack/react-query';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/Toast';
import { usePermission } from '@/contexts/SessionContext';
import { useFieldWork, useQueueEntries } from '@/hooks/useFieldWork';
import { describeEntries } from './orderText';
import { RefusedUploadCard } from './RefusedUploadCard';

export function UploadQueueStatus(): ReactNode {
  const { queue } = useFieldWork();
  const entries = useQueueEntries();
  const canPerform = usePermission('workOrder:perform');
  const { mutate, isPending } = useMutation({
    mutationFn: () => queue.flushEntries(),
    onError: ({ message }) => showToast(message, 'warning'),
  });
  const [head] = entries;
  if (!canPerform && !head) return null;

  return (
    <>
      <ListCard>
        {head ? (
          <ListRow
            icon={CloudUpload}
            tone="warning"
            title="Uploads"
            subtitle={`${describeEntries(entries)} to send`}
            trailing={
              !head.refusal && (
                <Button
                  label="Send now"
                  variant="secondary"
                  isCompact
                  isLoading={isPending}
                  onPress={() => mutate()}
                />
              )
            }
          />
        ) : (
          <ListRow icon={CloudCheck} tone="success" title="Uploads" subtitle="Everything is sent" />
        )}
      </ListCard>
      <RefusedUploadCard />
    </>
  );
}
