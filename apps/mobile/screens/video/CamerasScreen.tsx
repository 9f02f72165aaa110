import { type Camera, createSearchMatcher, formatCount } from '@headgate/domain';
import { spacing } from '@headgate/theme';
import Search from 'lucide-react-native/icons/search';
import Video from 'lucide-react-native/icons/video';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Stack';
import { StackScreen } from '@/components/ui/StackScreen';
import { CAMERA_CARD_HEIGHT, CameraCard } from '@/components/video/CameraCard';
import { useCameras } from '@/hooks/useCameras';
import { useStations } from '@/hooks/useStations';
import type { StackRouteProps } from '@/navigation/types';

function summarizeCameras(cameras: readonly Camera[]): string | undefined {
  if (cameras.length === 0) return undefined;
  const offlineCount = cameras.filter(({ online }) => !online).length;
  return formatCount(cameras.length, 'camera') + (offlineCount > 0 ? ` · ${offlineCount} offline` : '');
}

export function CamerasScreen({ route }: StackRouteProps<'Cameras'>): ReactNode {
  const query = useCameras(route.params?.stationId);
  const stationNames = useStations((stations) =>
    Object.fromEntries(stations.map(({ id, name }) => [id, name])),
  ).data;
  const [searchText, setSearchText] = useState('');

  const cameras = query.data ?? [];
  const matchesSearch = createSearchMatcher(searchText);
  const items = cameras
    .map((camera) => ({ camera, stationName: stationNames?.[camera.stationId] ?? '' }))
    .filter(({ camera, stationName }) => matchesSearch(`${camera.name} ${stationName}`))
    .sort((first, second) => Number(second.camera.online) - Number(first.camera.online));

  const header = (
    <Column style={styles.header}>
      <OfflineBar query={query} />
      {cameras.length > 0 && (
        <SearchField label="Search cameras" value={searchText} onChange={setSearchText} />
      )}
    </Column>
  );
  const emptyContent = (
    <QueryView
      query={query}
      skeletonHeights={[44, CAMERA_CARD_HEIGHT, CAMERA_CARD_HEIGHT, CAMERA_CARD_HEIGHT]}
    >
      {() =>
        cameras.length > 0 ? (
          <EmptyState
            icon={Search}
            title="No matching cameras"
            message="Try another camera or station name."
          />
        ) : (
          <EmptyState
            icon={Video}
            title="No cameras yet"
            message="Cameras appear here once an administrator adds them in the admin console."
          />
        )
      }
    </QueryView>
  );

  return (
    <StackScreen title="Video" subtitle={summarizeCameras(cameras)}>
      <ScreenList
        data={items}
        keyExtractor={({ camera }) => camera.id}
        renderItem={({ item }) => <CameraCard {...item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyContent}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.gap } });
