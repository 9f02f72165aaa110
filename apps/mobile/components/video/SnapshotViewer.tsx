import { type Camera, formatDayTime, formatNumber, type Snapshot } from '@headgate/domain';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useEffect } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ImageViewer } from '@/components/ui/ImageViewer';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDistrict } from '@/contexts/SessionContext';
import { useNow } from '@/hooks/useNow';

interface SnapshotViewerProps {
  camera: Camera;
  query: UseInfiniteQueryResult<Snapshot[]>;
  selectedId: string;
  /** Null closes the viewer. */
  onSelect: (id: string | null) => void;
}

export function SnapshotViewer({ camera, query, selectedId, onSelect }: SnapshotViewerProps): ReactNode {
  const { timeZone } = useDistrict();
  const nowMs = useNow();
  const { data: snapshots = [], hasNextPage, fetchNextPage } = query;
  const index = snapshots.findIndex(({ id }) => id === selectedId);
  const [newer, snapshot, older] = [-1, 0, 1].map((offset) => snapshots[index + offset]);
  useEffect(() => {
    if (!older && hasNextPage) void fetchNextPage();
  }, [older, hasNextPage, fetchNextPage]);

  if (!snapshot) return null;
  return (
    <ImageViewer
      mediaId={snapshot.imageRef}
      title={camera.name}
      caption={`${formatDayTime(snapshot.takenAt, nowMs, timeZone)} · ${snapshot.takenByName}`}
      onClose={() => onSelect(null)}
      footer={
        <Row justify="space-between">
          <IconButton
            icon={ChevronLeft}
            label="Newer snapshot"
            disabled={!newer}
            onPress={() => newer && onSelect(newer.id)}
          />
          <Text variant="control" color="textSecondary">
            {formatNumber(index + 1, 0)} of{' '}
            {formatNumber(Math.max(camera.snapshotCount, snapshots.length), 0)}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Older snapshot"
            disabled={!older}
            onPress={() => older && onSelect(older.id)}
          />
        </Row>
      }
    />
  );
}
