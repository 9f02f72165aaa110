import { type Coordinates, type Station, stationStatuses } from '@headgate/domain';
import { ActionIcon, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import * as L from 'leaflet';
import { Minus, Plus } from 'lucide-react';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { fetchTileMetadata } from '@/services/resourceApi';
import {
  createMap,
  createPinMarker,
  createStationMarker,
  MAX_ZOOM,
  revealPosition,
  SITE_ZOOM,
} from './mapLayers';
import classes from './StationMap.module.css';

/** The form rounds a picked position to six decimals. */
const POSITION_TOLERANCE_DEGREES = 1e-6;

interface StationMapProps {
  stations: Station[] | undefined;
  pin?: Coordinates;
  /** Makes the map a picker: a click, or dragging the pin, reports a position. */
  onPick?: (position: Coordinates) => void;
  onSelect?: (station: Station) => void;
}

export function StationMap({ stations, pin, onPick, onSelect }: StationMapProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<L.Map>(null);
  const pickedPositionRef = useRef<L.LatLng>(null);
  const metadata = useQuery({
    queryKey: ['tileMetadata'],
    queryFn: fetchTileMetadata,
    refetchInterval: false,
  }).data;
  const maxNativeZoom = metadata?.maxZoom ?? null;
  const isPicker = onPick !== undefined;
  const { lat, lng } = pin ?? {};

  const selectStation = useEffectEvent((station: Station) => onSelect?.(station));
  const pickPosition = useEffectEvent((position: L.LatLng) => {
    pickedPositionRef.current = position.wrap();
    onPick?.(pickedPositionRef.current);
  });
  // Runs once, so that polling never moves the view.
  const fitStations = useEffectEvent((map: L.Map) => {
    if (!pin && stations?.length)
      map.fitBounds(L.latLngBounds(stations), { padding: [20, 20], maxZoom: SITE_ZOOM, animate: false });
  });

  useEffect(() => {
    if (!containerRef.current) return undefined;
    const map = createMap(containerRef.current).on('click', ({ latlng }) => pickPosition(latlng));
    const resizeObserver = new ResizeObserver(() => map.invalidateSize());
    resizeObserver.observe(containerRef.current);
    mapRef.current = map;
    fitStations(map);
    return () => {
      resizeObserver.disconnect();
      map.remove();
    };
  }, []);

  useEffect(() => {
    if (!mapRef.current || maxNativeZoom === null) return undefined;
    const layer = L.tileLayer('/tiles/{z}/{x}/{y}.png', { maxNativeZoom, maxZoom: MAX_ZOOM }).addTo(
      mapRef.current,
    );
    return () => void layer.remove();
  }, [maxNativeZoom]);

  useEffect(() => {
    if (!mapRef.current) return undefined;
    // The most severe status is drawn last, on top.
    const markers = stationStatuses
      .toReversed()
      .flatMap((status) => stations?.filter((station) => station.status === status) ?? [])
      .map((station) => createStationMarker(station, () => selectStation(station)));
    const layer = L.layerGroup(markers).addTo(mapRef.current);
    return () => void layer.remove();
  }, [stations]);

  useEffect(() => {
    if (!mapRef.current || lat === undefined || lng === undefined) return undefined;
    const marker = createPinMarker({ lat, lng }, isPicker).addTo(mapRef.current);
    marker.on('dragend', () => pickPosition(marker.getLatLng()));
    if (!pickedPositionRef.current?.equals({ lat, lng }, POSITION_TOLERANCE_DEGREES))
      revealPosition(mapRef.current, { lat, lng });
    return () => void marker.remove();
  }, [lat, lng, isPicker]);

  return (
    <div className={classes.frame} data-picker={isPicker || undefined}>
      <div ref={containerRef} role="group" aria-label="Map" className={classes.map} />
      <Stack pos="absolute" top={12} right={12} gap={6}>
        <ActionIcon variant="outline" aria-label="Zoom in" onClick={() => mapRef.current?.zoomIn()}>
          <Plus size={18} />
        </ActionIcon>
        <ActionIcon variant="outline" aria-label="Zoom out" onClick={() => mapRef.current?.zoomOut()}>
          <Minus size={18} />
        </ActionIcon>
      </Stack>
      {metadata && (
        <span className={classes.attribution}>
          {maxNativeZoom === null ? 'This server has no map tiles' : metadata.attribution}
        </span>
      )}
    </div>
  );
}
