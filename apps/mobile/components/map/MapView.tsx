import type { Coordinates, Position, Track } from '@headgate/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, type Ref, useEffect, useImperativeHandle } from 'react';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useWebViewChannel } from '@/hooks/useWebViewChannel';
import { getApiUrl } from '@/services/apiClient';
import { isOfflineStore } from '@/services/connection';
import { fetchTileMetadata } from '@/services/stationApi';
import { useStore } from '@/utils/store';
import { mapPageHtml } from '@/webviews/generated/map';
import type { MapHostMessage, MapOrderPoint, MapPageMessage, MapSite } from '@/webviews/map/protocol';

export interface MapViewHandle {
  fitContent: () => void;
  showOwnPosition: () => void;
}

interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** Must be memoized. */
  sites?: MapSite[];
  selectedId?: string | null;
  pin?: Coordinates | null;
  /** Must be memoized. */
  orderPoints?: MapOrderPoint[];
  trackSegments?: Track['segments'];
  ownPosition?: Position | null;
  /** Heights that other controls cover; the map keeps its content and the selection clear of them. */
  topInset?: number;
  bottomInset?: number;
  onMessage?: (message: MapPageMessage) => void;
}

/** The Leaflet page. It fills its parent. */
export function MapView({
  ref,
  sites,
  selectedId = null,
  pin = null,
  orderPoints,
  trackSegments,
  ownPosition = null,
  topInset = 0,
  bottomInset = 0,
  onMessage,
}: MapViewProps): ReactNode {
  const { WebViewHost } = useAdapters();
  const { scheme } = useTheme();
  const { hostProps, postToPage } = useWebViewChannel<MapHostMessage, MapPageMessage>((message) =>
    onMessage?.(message),
  );
  const metadata = useQuery({ queryKey: ['tileMetadata'], queryFn: fetchTileMetadata }).data;

  useEffect(() => postToPage({ type: 'setScheme', scheme }), [postToPage, scheme]);
  useEffect(
    () => postToPage({ type: 'setViewport', insets: { top: topInset, bottom: bottomInset }, selectedId }),
    [postToPage, topInset, bottomInset, selectedId],
  );
  useEffect(() => postToPage({ type: 'setPin', pin }), [postToPage, pin]);
  // A hidden map gets no live updates.
  const shownSites = useIsFocused() ? sites : undefined;
  useEffect(
    () => shownSites && postToPage({ type: 'setSites', sites: shownSites }),
    [postToPage, shownSites],
  );
  // Before the points, so that the first fit includes the track.
  useEffect(
    () => trackSegments && postToPage({ type: 'setTrack', segments: trackSegments }),
    [postToPage, trackSegments],
  );
  useEffect(
    () => orderPoints && postToPage({ type: 'setOrderPoints', points: orderPoints }),
    [postToPage, orderPoints],
  );
  useEffect(() => postToPage({ type: 'setOwnPosition', position: ownPosition }), [postToPage, ownPosition]);
  // Last, so that tiles are first requested for the fitted view.
  useEffect(
    () => postToPage({ type: 'setBasemap', tileUrl: getApiUrl('/tiles/{z}/{x}/{y}.png'), metadata }),
    [postToPage, metadata],
  );
  const isOffline = useStore(isOfflineStore);
  useEffect(() => {
    if (!isOffline) postToPage({ type: 'retryTiles' });
  }, [postToPage, isOffline]);
  useImperativeHandle(
    ref,
    () => ({
      fitContent: () => postToPage({ type: 'fitContent' }),
      showOwnPosition: () => postToPage({ type: 'showOwnPosition' }),
    }),
    [postToPage],
  );

  return <WebViewHost {...hostProps} html={mapPageHtml} label="Map" />;
}
