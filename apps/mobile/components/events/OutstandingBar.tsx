import { type DistrictEvent, formatCount, MAX_PAGE_SIZE } from '@headgate/domain';
import { heights } from '@headgate/theme';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { usePermission } from '@/contexts/SessionContext';
import { useAcknowledgeEvents } from '@/hooks/useEvents';

interface AcknowledgeSheetProps {
  eventIds: string[];
  onClose: () => void;
}

function AcknowledgeSheet({ eventIds, onClose }: AcknowledgeSheetProps): ReactNode {
  const { mutate, isPending, error } = useAcknowledgeEvents();
  const countText = formatCount(eventIds.length, 'event');

  function handleSuccess(): void {
    onClose();
    showToast(`${countText} acknowledged`);
  }

  return (
    <ConfirmSheet
      title={`Acknowledge ${countText}?`}
      message="Everyone in the district will see that you acknowledged them. This cannot be undone."
      confirmLabel="Acknowledge"
      isLoading={isPending}
      error={error}
      onConfirm={() => mutate(eventIds, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}

/** Heads the list of outstanding events, and acknowledges the loaded ones together. */
export function OutstandingBar({ events }: { events: readonly DistrictEvent[] }): ReactNode {
  const canAcknowledge = usePermission('event:acknowledge');
  // Fixed when the sheet opens, so that an alarm that arrives behind it is not acknowledged unseen.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const loadedIds = events.slice(0, MAX_PAGE_SIZE).map(({ id }) => id);
  return (
    <Row style={styles.bar}>
      <Column fill>
        <Text variant="caption">Alarms and faults that nobody has acknowledged</Text>
      </Column>
      {canAcknowledge && loadedIds.length > 1 && (
        <Chip
          icon={CheckCheck}
          label="Acknowledge"
          count={loadedIds.length}
          onPress={() => setSelectedIds(loadedIds)}
        />
      )}
      {selectedIds && <AcknowledgeSheet eventIds={selectedIds} onClose={() => setSelectedIds(null)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { minHeight: heights.touchTarget, paddingLeft: 6 } });
