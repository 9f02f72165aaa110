import { heights, radii, spacing } from '@headgate/theme';
import { useFocusEffect } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scan from 'lucide-react-native/icons/scan';
import { type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { GateCard } from '@/components/gates/GateCard';
import { buildMapSites } from '@/components/map/mapSites';
import { MapView, type MapViewHandle } from '@/components/map/MapView';
import { StationCard } from '@/components/stations/StationCard';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { QueryView } from '@/components/ui/QueryView';
import { Column, Row } from '@/components/ui/Stack';
import { createStyleHook } from '@/contexts/ThemeContext';
import { useGates } from '@/hooks/useGates';
import { useTopMargin, useBottomInset } from '@/hooks/useScreenMargins';
import { useStations } from '@/hooks/useStations';
import { type TabRouteProps, useAppNavigation } from '@/navigation/types';
import type { MapMarker, MapPageMessage } from '@/webviews/map/protocol';

const markerFilters = {
  All: () => true,
  Gates: ({ icon }) => icon === 'gate',
  Alarm: ({ tone }) => tone === 'danger',
} satisfies Record<string, (marker: MapMarker) => boolean>;
type MarkerFilter = keyof typeof markerFilters;

export function MapScreen({ route, navigation: { setParams } }: TabRouteProps<'Map'>): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const margins = { top: useTopMargin(), bottom: useBottomInset() };
  const stationsQuery = useStations();
  const stations = stationsQuery.data;
  const gates = useGates().data;
  const mapRef = useRef<MapViewHandle>(null);
  const [filter, setFilter] = useState<MarkerFilter>('All');
  const [cardHeight, setCardHeight] = useState(0);
  const [offlineBarHeight, setOfflineBarHeight] = useState(0);
  const selectedId = route.params?.selectedId;

  const sites = useMemo(() => buildMapSites(stations ?? [], gates ?? []), [stations, gates]);
  const visibleSites = useMemo(
    () =>
      sites.filter(({ markers }) =>
        markers.some((marker) => marker.id === selectedId || markerFilters[filter](marker)),
      ),
    [sites, filter, selectedId],
  );
  const filterOptions = (['All', 'Gates', 'Alarm'] as const).map((value) => ({
    value,
    label: value,
    count:
      value === 'All'
        ? undefined
        : sites.flatMap(({ markers }) => markers).filter(markerFilters[value]).length,
  }));

  // The markers that a filter leaves may all be outside the current view.
  useEffect(() => mapRef.current?.fitContent(), [filter]);
  useFocusEffect(
    useCallback(() => {
      if (!selectedId || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setParams({ selectedId: undefined });
        return true;
      });
      return () => subscription.remove();
    }, [selectedId, setParams]),
  );

  function handleMapMessage(message: MapPageMessage): void {
    if (message.type === 'namePress') navigation.navigate('StationDetail', { stationId: message.id });
    else setParams({ selectedId: message.type === 'markerPress' ? message.id : undefined });
  }

  function renderCard(): ReactNode {
    const gate = gates?.find(({ id }) => id === selectedId);
    // The key closes an open confirmation when another gate is selected.
    if (gate) return <GateCard key={gate.id} gate={gate} />;
    const station = stations?.find(({ id }) => id === selectedId);
    if (station) return <StationCard station={station} />;
    if (stations?.length) return null;
    return (
      <QueryView query={stationsQuery} skeletonHeights={[44, 60]}>
        {() => (
          <EmptyState
            icon={MapPin}
            title="Nothing on the map yet"
            message="Stations and gates appear here once an administrator adds them."
          />
        )}
      </QueryView>
    );
  }
  const card = renderCard();

  return (
    <Column fill>
      <MapView
        ref={mapRef}
        sites={visibleSites}
        selectedId={selectedId}
        topInset={margins.top + heights.touchTarget + offlineBarHeight}
        bottomInset={margins.bottom + (card && selectedId ? cardHeight : 0)}
        onMessage={handleMapMessage}
      />
      <Column gap={8} style={[styles.overlay, margins]}>
        <Row align="flex-start" justify="space-between" style={styles.toolbar}>
          <View style={styles.filters}>
            <ChipGroup label="Show" options={filterOptions} value={filter} onChange={setFilter} />
          </View>
          <IconButton
            icon={CalendarClock}
            label="Dispatch"
            isLabelVisible
            onPress={() => navigation.navigate('Dispatch')}
          />
        </Row>
        <View
          style={styles.offlineBar}
          onLayout={({ nativeEvent }) => setOfflineBarHeight(nativeEvent.layout.height)}
        >
          <OfflineBar query={stationsQuery} />
        </View>
        <View style={styles.spacer}>
          <IconButton
            icon={Scan}
            label="Show all stations"
            style={styles.fitButton}
            onPress={() => mapRef.current?.fitContent()}
          />
        </View>
        {card && (
          <View style={styles.card} onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}>
            <ScrollView bounces={false} contentContainerStyle={styles.cardContent}>
              {card}
            </ScrollView>
          </View>
        )}
      </Column>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  overlay: { position: 'absolute', left: 10, right: 10, pointerEvents: 'box-none' },
  toolbar: { paddingHorizontal: 2, pointerEvents: 'box-none' },
  filters: { flexShrink: 1 },
  offlineBar: { borderRadius: radii.notice, backgroundColor: colors.surface },
  spacer: { flexGrow: 1, pointerEvents: 'box-none' },
  fitButton: { position: 'absolute', right: 2 },
  card: {
    flexShrink: 1,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  cardContent: { padding: spacing.gutter, paddingTop: 12, gap: spacing.gap },
}));
