import { useMutation } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { requestFlush, useFieldWork, useQueueEntries } from '@/hooks/useFieldWork';
import { getHeadGroup } from '@/services/queueEntries';
import { describeEntries } from './orderText';

/** Shows the refused entry that blocks the upload queue; renders nothing if there is none. */
export function RefusedUploadCard(): ReactNode {
  const { queue } = useFieldWork();
  const entries = useQueueEntries();
  const { mutate: retryUpload } = useMutation({
    async mutationFn(shouldDropPhoto: boolean) {
      await queue.clearRefusal({ shouldDropPhoto });
      await queue.flushEntries();
    },
    onError: ({ message }) => showToast(message, 'warning'),
  });
  const [head] = entries;
  if (!head?.refusal) return null;
  const group = getHeadGroup(entries);
  const subject =
    head.type === 'checkIn'
      ? `Check-in at ${head.pointName}`
      : `${describeEntries(group)} of ${head.orderTitle}`;

  return (
    <Card tone="danger">
      <Row role="alert" gap={12} align="flex-start">
        <IconDisc icon={CloudAlert} tone="danger" />
        <Column fill gap={2}>
          <Text variant="label">{subject} not sent</Text>
          <Text variant="notice" tone="danger">
            {head.refusal.message}
          </Text>
          <Text variant="caption">Later uploads wait until this is sent or discarded.</Text>
        </Column>
      </Row>
      {head.refusal.isPhotoRefused && (
        <Button label="Send without photo" isCompact onPress={() => retryUpload(true)} />
      )}
      <Row>
        <Button label="Retry" variant="secondary" isCompact flex={1} onPress={() => retryUpload(false)} />
        <ConfirmButton
          label="Discard"
          isCompact
          flex={1}
          title={head.type === 'checkIn' ? 'Discard this check-in?' : 'Discard this part of the track?'}
          message={`${subject} will be deleted from this phone and cannot be brought back.`}
          cancelLabel="Keep it"
          onConfirm={() => queue.discardRefusedEntries().then(() => requestFlush(queue))}
        />
      </Row>
    </Card>
  );
}
