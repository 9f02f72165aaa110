import {
  type Camera,
  formatDay,
  formatDayTime,
  formatNumber,
  formatTime,
  toLocalDate,
} from '@headgate/domain';
import { radii, spacing } from '@headgate/theme';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { MediaImage } from '@/components/ui/MediaImage';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDistrict, usePermission } from '@/contexts/SessionContext';
import { createStyleHook } from '@/contexts/ThemeContext';
import { useSnapshots } from '@/hooks/useCameras';
import { useNow } from '@/hooks/useNow';
import { GALLERY_COLUMN_COUNT, type GalleryRow, listGalleryRows } from './galleryRows';
import { PictureLabel } from './PictureLabel';
import { SnapshotViewer } from './SnapshotViewer';

/** Thumbnails load only for rows that come into view, and not for those that a fling passes. */
const VIEWABILITY_CONFIG = { minimumViewTime: 60, itemVisiblePercentThreshold: 0 };

/** The camera's snapshots by day, below `notice`. It is the camera screen's scroll container. */
export function SnapshotGallery({ camera, notice }: { camera: Camera; notice: ReactNode }): ReactNode {
  const styles = useStyles();
  const { timeZone } = useDistrict();
  const canOperate = usePermission('camera:operate');
  const nowMs = useNow();
  const query = useSnapshots(camera);
  const snapshots = query.data;
  const rows = useMemo(() => listGalleryRows(snapshots ?? [], timeZone), [snapshots, timeZone]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [viewedRowIndexes, setViewedRowIndexes] = useState(new Set<number | null>());

  function renderRow(row: GalleryRow, rowIndex: number): ReactElement {
    return (
      <Column style={styles.row}>
        {row.date !== undefined && (
          <SectionTitle>{formatDay(row.date, toLocalDate(nowMs, timeZone))}</SectionTitle>
        )}
        <Row>
          {row.snapshots.map(({ id, imageRef, takenAt }, columnIndex) => {
            const label = `Snapshot, ${formatDayTime(takenAt, nowMs, timeZone)}`;
            return (
              <Touchable
                key={columnIndex}
                aria-label={label}
                style={styles.cell}
                onPress={() => setSelectedId(id)}
              >
                {viewedRowIndexes.has(rowIndex) ? (
                  <MediaImage mediaId={imageRef} label={label} style={styles.thumbnail} />
                ) : (
                  <View style={styles.thumbnail} />
                )}
                <PictureLabel text={formatTime(takenAt, timeZone)} />
              </Touchable>
            );
          })}
          {row.snapshots.length < GALLERY_COLUMN_COUNT && <View style={styles.cell} />}
        </Row>
      </Column>
    );
  }

  const header = (
    <Column style={styles.header}>
      <OfflineBar query={query} />
      {notice}
      <Row justify="space-between" style={styles.title}>
        <Text role="heading" variant="label">
          Snapshots
        </Text>
        {camera.snapshotCount > 0 && <Text variant="caption">{formatNumber(camera.snapshotCount, 0)}</Text>}
      </Row>
    </Column>
  );
  const emptyMessage = canOperate
    ? 'Open full screen and tap Snapshot to keep a picture of what the camera sees.'
    : 'Pictures that leads and inspectors take with this camera appear here.';

  return (
    <>
      <PagedList
        query={query}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ date }) => (date ? 'firstOfDay' : 'other')}
        renderItem={({ item, index }) => renderRow(item, index)}
        extraData={viewedRowIndexes}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          setViewedRowIndexes((indexes) => new Set([...indexes, ...viewableItems.map(({ index }) => index)]))
        }
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryView query={query} skeletonHeights={[116, 116, 116]}>
            {() => <EmptyState icon={Images} title="No snapshots yet" message={emptyMessage} />}
          </QueryView>
        }
      />
      {snapshots && selectedId !== null && (
        <SnapshotViewer camera={camera} query={query} selectedId={selectedId} onSelect={setSelectedId} />
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { paddingBottom: 6 },
  title: { paddingTop: 8, paddingHorizontal: 6 },
  row: { paddingBottom: spacing.gap },
  cell: { flex: 1 },
  thumbnail: { aspectRatio: 3 / 2, borderRadius: radii.notice, backgroundColor: colors.surfaceRaised },
}));
