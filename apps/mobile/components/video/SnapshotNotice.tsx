import { formatCount, formatTimeOnDay } from '@headgate/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDistrict } from '@/contexts/SessionContext';
import { useNow } from '@/hooks/useNow';
import type { SnapshotUploads } from '@/hooks/useSnapshotUploads';
import { getErrorBody } from '@/services/requestError';

/** Shows a running or failed upload; renders nothing once the server has every snapshot. */
export function SnapshotNotice({ uploads }: { uploads: SnapshotUploads }): ReactNode {
  const { timeZone } = useDistrict();
  const nowMs = useNow();
  const { isUploading, unsavedSnapshots, error } = uploads;
  const [oldest] = unsavedSnapshots;
  if (isUploading) return <Notice tone="primary" isLoading message="Saving snapshot…" />;
  if (!oldest) return null;

  const countText = formatCount(unsavedSnapshots.length, 'snapshot');
  const time = formatTimeOnDay(oldest.takenAt, nowMs, timeZone);
  return (
    <Notice tone="danger" message="Snapshot not saved, retry">
      <Row>
        <Text variant="caption" color="textSecondary" style={styles.details}>
          {unsavedSnapshots.length > 1 ? `${countText} since ${time}.` : `Taken at ${time}.`}
          {getErrorBody(error) && ` ${error?.message}`}
        </Text>
        <ConfirmButton
          label="Discard"
          variant="secondary"
          isCompact
          title={`Discard ${countText}?`}
          message="A snapshot that is not saved is only on this phone, so it cannot be restored."
          cancelLabel="Keep"
          onConfirm={uploads.discardUploads}
        />
        <Button label="Retry" aria-label="Retry snapshot" isCompact onPress={uploads.retryUploads} />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ details: { flex: 1 } });
