import { heights, radii, spacing } from '@headgate/theme';
import { useFocusEffect } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scan from 'lucide-react-native/icons/scan';
import { type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { GateCard } from '@/components/gates/GateCard';
import { GateControls } from '@/components/gates/GateControls';
import { buildMapSites, type MarkerFilter, markerFilters } from '@/components/map/mapSites';
import { MapToolbar } from '@/components/map/MapToolbar';
import { MapView, type MapViewHandle } from '@/components/map/MapView';
import { StationCard } from '@/components/stations/StationCard';
import { EdgeFade } from '@/components/ui/EdgeFade';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { GateIcon } from '@/components/ui/icons';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { QueryView } from '@/components/ui/QueryView';
import { Column } from '@/components/ui/Stack';
import { createStyleHook } from '@/contexts/ThemeContext';
import { useGates } from '@/hooks/useGates';
import { useTopMargin, useBottomInset } from '@/hooks/useScreenMargins';
import { useStations } from '@/hooks/useStations';
import { type TabRouteProps, useAppNavigation } from '@/navigation/types';
import type { MapPageMessage } from '@/webviews/map/protocol';

const emptyStates = {
  All: {
    icon: MapPin,
    title: 'Nothing on the map yet',
    message: 'Stations and gates appear here once an administrator adds them.',
  },
  Gates: {
    icon: GateIcon,
    title: 'No gates yet',
    message: 'An administrator can add one on a station’s screen.',
  },
  Alarm: { icon: CircleCheck, title: 'No alarms', message: 'Choose All to see every station.' },
};

export function MapScreen({ route, navigation: { setParams } }: TabRouteProps<'Map'>): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const margins = { top: useTopMargin(), bottom: useBottomInset() };
  const stationsQuery = useStations();
  const stations = stationsQuery.data;
  const gatesQuery = useGates();
  const gates = gatesQuery.data;
  const mapRef = useRef<MapViewHandle>(null);
  const [filter, setFilter] = useState<MarkerFilter>('All');
  const [cardHeight, setCardHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState<number>(heights.touchTarget);
  const selectedId = route.params?.selectedId;
  const selectedGate = gates?.find(({ id }) => id === selectedId);

  const sites = useMemo(() => buildMapSites(stations ?? [], gates ?? []), [stations, gates]);
  const visibleSites = useMemo(
    () =>
      sites.filter(({ markers }) =>
        markers.some((marker) => marker.id === selectedId || markerFilters[filter](marker)),
      ),
    [sites, filter, selectedId],
  );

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
    if (selectedGate) return <GateCard gate={selectedGate} />;
    const station = stations?.find(({ id }) => id === selectedId);
    if (station) return <StationCard station={station} />;
    if (visibleSites.length > 0 && gates) return null;
    if (stations && !gates)
      return <QueryView query={gatesQuery} skeletonHeights={[44]} sectionName="Gates" />;
    return (
      <QueryView query={stationsQuery} skeletonHeights={[44, 60]}>
        {() => <EmptyState {...emptyStates[sites.length > 0 ? filter : 'All']} />}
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
        topInset={margins.top + headerHeight}
        bottomInset={margins.bottom + (card && selectedId ? cardHeight : 0)}
        onMessage={handleMapMessage}
      />
      <EdgeFade edge="top" height={margins.top + heights.touchTarget + 24} />
      <EdgeFade edge="bottom" height={margins.bottom} />
      <Column gap={8} style={[styles.overlay, margins]}>
        <Column
          gap={8}
          style={styles.header}
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          <MapToolbar sites={stations && gates && sites} filter={filter} onFilterChange={setFilter} />
          <View style={styles.offlineBar}>
            <OfflineBar query={stationsQuery} />
          </View>
        </Column>
        <View style={styles.spacer}>
          <IconButton
            icon={Scan}
            label="Show all stations"
            style={styles.fitButton}
            onPress={() => mapRef.current?.fitContent()}
          />
        </View>
        {card && (
          <View
            // The key closes an open confirmation when another gate is selected.
            key={selectedId}
            style={styles.card}
            onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
          >
            <ScrollView bounces={false} tabIndex={0} contentContainerStyle={styles.cardContent}>
              {card}
            </ScrollView>
            {/* Outside the scroll view, so that Stop is always in reach. */}
            {selectedGate && <GateControls gate={selectedGate} />}
          </View>
        )}
      </Column>
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  overlay: { position: 'absolute', left: 10, right: 10, pointerEvents: 'box-none' },
  header: { pointerEvents: 'box-none' },
  offlineBar: { borderRadius: radii.notice, backgroundColor: colors.surface },
  // A tall card scrolls rather than cover the selected marker.
  spacer: { flexGrow: 1, minHeight: heights.touchTarget, pointerEvents: 'box-none' },
  fitButton: { position: 'absolute', right: 2 },
  card: {
    flexShrink: 1,
    padding: spacing.gutter,
    paddingTop: 12,
    gap: spacing.gap,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  cardContent: { gap: spacing.gap },
}));
